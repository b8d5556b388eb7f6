import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Icon, type IconName } from '../Icon';
import { Columns } from '../layout/Columns';
import { PaddedStack } from '../layout/containers';
import { Body, Figure } from '../text';

const MIN_HEIGHT_FOR_PADDING = 640;

const Message = styled.View<{ $hasPadding: boolean }>`
  align-items: center;
  gap: ${SPACING.small}px;
  padding: ${({ $hasPadding }) => ($hasPadding ? `${SPACING.large}px ${SPACING.medium}px ${SPACING.small}px` : '0px')};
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
  const { height, fontScale } = useWindowDimensions();
  return (
    <PaddedStack>
      <Message $hasPadding={height / fontScale >= MIN_HEIGHT_FOR_PADDING}>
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
