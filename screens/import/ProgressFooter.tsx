import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { ActionBar } from '../../components/layout/ActionBar';
import { PaddedStack } from '../../components/layout/containers';
import { Caption } from '../../components/text';

const Track = styled.View`
  border: 1px solid ${({ theme }) => theme.colors.border};
`;

const Bar = styled.View<{ $percent: number }>`
  height: 20px;
  width: ${({ $percent }) => $percent}%;
  background-color: ${({ theme }) => theme.colors.accent};
`;

interface Props {
  label: string;
  fraction: number | null;
  /** The buttons that are displayed while `fraction` is null. */
  children: ReactNode;
}

/** An ActionBar that a progress bar replaces while a task runs. */
export function ProgressFooter({
  label,
  fraction,
  children,
}: Props): ReactElement {
  if (fraction === null) {
    return <ActionBar>{children}</ActionBar>;
  }
  const percent = Math.round(fraction * 100);
  return (
    <PaddedStack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Caption $align="center">{`${label}… ${percent}%`}</Caption>
      <Track>
        <Bar $percent={percent} />
      </Track>
    </PaddedStack>
  );
}
