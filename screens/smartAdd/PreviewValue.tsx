import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import styled from 'styled-components/native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/Icon';
import { Fill } from '../../components/layout/containers';
import { Caption, RowTitle } from '../../components/text';
import { joinDetails } from '../../formatters/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.small}px;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding-right: ${SPACING.small}px;
`;

interface Props {
  label: string;
  /** Null when the text gives no value. */
  value: string | null;
  /** Follows `label`. */
  detail?: string;
  renderEditor(closeEditor: () => void): ReactElement;
}

/** A value with its caption above it. A tap opens its editor. */
export function PreviewValue({
  label,
  value,
  detail,
  renderEditor,
}: Props): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const valueText = value ?? 'Not set';
  const openEditor = (): void => {
    Keyboard.dismiss();
    setIsEditing(true);
  };
  return (
    <>
      <Container
        label={`${label}: ${valueText}`}
        accessibilityHint={detail}
        onPress={openEditor}
      >
        <Fill>
          <Caption>{joinDetails(label, detail)}</Caption>
          <RowTitle $color={value === null ? 'textSecondary' : 'textPrimary'}>
            {valueText}
          </RowTitle>
        </Fill>
        <Icon name="pencil-outline" size={20} />
      </Container>
      {isEditing && renderEditor(() => setIsEditing(false))}
    </>
  );
}
