import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${SPACING.small}px;
`;

/** Takes the remaining space of a Row or a Screen. */
export const Fill = styled.View`
  flex: 1;
  min-width: 0px;
`;

export const Stack = styled.View`
  gap: ${SPACING.small}px;
`;

/** A column with the screen's side margins, for text and form fields. */
export const PaddedStack = styled.View`
  padding: ${SPACING.medium}px;
  gap: ${SPACING.medium}px;
`;
