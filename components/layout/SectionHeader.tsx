import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { Label } from '../text';
import { Fill, Row } from './containers';

const HeaderRow = styled(Row)`
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: ${SPACING.tiny}px ${SPACING.medium}px 0px;
  background-color: ${({ theme }) => theme.colors.background};
`;

interface Props {
  title: string;
  /** An optional LinkButton on the right. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: Props): ReactElement {
  return (
    <HeaderRow>
      <Fill>
        <Label role="heading">{title}</Label>
      </Fill>
      {children}
    </HeaderRow>
  );
}
