import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from '../Icon';
import { Columns } from '../layout/Columns';
import { PaddedStack } from '../layout/containers';
import { Body, Figure } from '../text';

const Message = styled.View`
  align-items: center;
  gap: ${SPACING.small}px;
  padding: ${SPACING.large}px ${SPACING.medium}px ${SPACING.small}px;
`;

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  /** Buttons that do it. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  children,
}: Props): ReactElement {
  return (
    <PaddedStack>
      <Message>
        <Icon name={icon} size={56} />
        <Figure $align="center">{title}</Figure>
        <Body $align="center" $color="textSecondary">
          {message}
        </Body>
      </Message>
      {children ? <Columns>{children}</Columns> : null}
    </PaddedStack>
  );
}
