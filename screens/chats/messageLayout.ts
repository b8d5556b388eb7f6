import styled, { css } from 'styled-components/native';
import { Touchable } from '../../components/buttons/Touchable';
import { SPACING } from '../../theme/metrics';

const boxStyle = css`
  max-width: 88%;
  padding: ${SPACING.small}px 12px;
  border-radius: 4px;
`;

export const MessageContainer = styled.View`
  padding: ${SPACING.tiny}px ${SPACING.medium}px;
  gap: ${SPACING.small}px;
`;

export const ReceivedMessageBox = styled(Touchable)`
  ${boxStyle}
  align-self: flex-start;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const OwnMessageBox = styled.View<{
  $color: 'accent' | 'warning' | 'danger';
}>`
  ${boxStyle}
  align-self: flex-end;
  border: 1px solid ${({ theme, $color }) => theme.colors[$color]};
`;
