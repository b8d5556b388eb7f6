import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Columns } from './Columns';

const Bar = styled.View`
  padding: ${SPACING.small}px ${SPACING.medium}px 12px;
`;

/** A screen's main buttons, fixed at the bottom under the thumb. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <Bar>
      <Columns>{children}</Columns>
    </Bar>
  );
}
