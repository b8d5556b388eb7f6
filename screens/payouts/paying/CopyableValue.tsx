import { useState, type ReactElement } from 'react';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { LabeledValue } from '../../../components/feedback/LabeledValue';
import { Fill, Row } from '../../../components/layout/containers';
import { useServices } from '../../../contexts/AppContext';

interface Props {
  label: string;
  value: string;
  /** Copied in place of `value`. */
  clipboardText?: string;
}

export function CopyableValue({
  label,
  value,
  clipboardText = value,
}: Props): ReactElement {
  const { clipboard } = useServices();
  const [copiedText, setCopiedText] = useState<string | null>(null);
  const action = copiedText === clipboardText ? 'Copied' : 'Copy';

  const copyValue = (): void => {
    clipboard.copyText(clipboardText);
    setCopiedText(clipboardText);
  };

  return (
    <Row>
      <Fill>
        <LabeledValue label={label} value={value} />
      </Fill>
      <LinkButton
        label={action}
        accessibilityLabel={`${action} ${value}`}
        onPress={copyValue}
      />
    </Row>
  );
}
