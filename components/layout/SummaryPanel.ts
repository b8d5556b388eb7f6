import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';

const OVERSCROLL_HEIGHT = 600;

/**
 * Figures that continue the HeaderPanel, as the first child of the scrolling body. They scroll
 * away, so a short screen or large text leaves room for the rows. The negative margin fills the
 * gap that opens below the header when iOS overscrolls.
 */
export const SummaryPanel = styled.View`
  gap: 12px;
  margin-top: -${OVERSCROLL_HEIGHT}px;
  padding: ${OVERSCROLL_HEIGHT}px ${SPACING.medium}px 12px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
