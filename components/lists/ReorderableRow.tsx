import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../Icon';
import { Caption, RowTitle } from '../text';

const MIN_TEXT_WIDTH = 130;

// The buttons move below the text when both do not fit.
const Container = styled.View<{ $isDragged: boolean }>`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: flex-end;
  align-items: center;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.surface};
  background-color: ${({ theme, $isDragged }) => ($isDragged ? theme.colors.surface : theme.colors.background)};
`;

const TextArea = styled(Touchable)<{ $fontScale: number }>`
  flex: 1 1 ${({ $fontScale }) => MIN_TEXT_WIDTH * $fontScale}px;
  justify-content: center;
  min-height: 64px;
  padding: 12px 0px 12px ${SPACING.medium}px;
`;

const Buttons = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: stretch;
`;

const Handle = styled(Touchable)`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  width: ${MIN_TOUCH_SIZE}px;
`;

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'moveToTop', label: 'Move to top' },
  { name: 'moveToBottom', label: 'Move to bottom' },
];

interface Props {
  title: string;
  subtitle: string;
  index: number;
  rowCount: number;
  isDragged: boolean;
  onPress(): void;
  onDragStart(): void;
  onMove(toIndex: number): void;
}

export function ReorderableRow({
  title,
  subtitle,
  index,
  rowCount,
  isDragged,
  onPress,
  onDragStart,
  onMove,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lastIndex = rowCount - 1;
  const indexByAction: Record<string, number> = {
    moveUp: index - 1,
    moveDown: index + 1,
    moveToTop: 0,
    moveToBottom: lastIndex,
  };
  return (
    <Container $isDragged={isDragged}>
      <TextArea
        label={[title, subtitle].filter(Boolean).join(', ')}
        accessibilityHint={`${index + 1} of ${rowCount}`}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(indexByAction[nativeEvent.actionName])
        }
        onPress={onPress}
        $fontScale={fontScale}
      >
        <RowTitle numberOfLines={3}>{title}</RowTitle>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </TextArea>
      <Buttons>
        <IconButton
          icon="arrow-up-thin"
          label={`Move ${title} up`}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down-thin"
          label={`Move ${title} down`}
          disabled={index === lastIndex}
          onPress={() => onMove(index + 1)}
        />
        <Handle
          label={`Drag ${title}`}
          onPressIn={onDragStart}
          onPress={() => undefined}
        >
          <Icon name="drag-horizontal-variant" color="textSecondary" />
        </Handle>
      </Buttons>
    </Container>
  );
}
