import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Caption } from '../text';
import { Touchable } from './Touchable';

// The negative margin keeps the text aligned with its neighbors.
const TouchArea = styled(Touchable)`
  margin: 0px -8px;
  padding: 0px 8px;
  min-width: 44px;
  min-height: 44px;
  align-self: flex-start;
  align-items: flex-end;
  justify-content: center;
`;

const LinkLabel = styled(Caption)`
  font-weight: 500;
`;

interface Props {
  label: string;
  onPress(): unknown;
  /** Replaces `label` for a screen reader, where several links have the same text. */
  accessibilityLabel?: string;
}

/** A minor action as teal text. */
export function LinkButton({
  label,
  onPress,
  accessibilityLabel,
}: Props): ReactElement {
  return (
    <TouchArea label={accessibilityLabel ?? label} onPress={onPress}>
      <LinkLabel $color="accent">{label}</LinkLabel>
    </TouchArea>
  );
}
