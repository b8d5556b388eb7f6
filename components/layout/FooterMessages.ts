import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';

/**
 * StatusMessages between a ScrollContent and its ActionBar. They scroll when they are too tall
 * for the screen, so they never push the buttons out of view.
 */
export const FooterMessages = styled.ScrollView.attrs({
  alwaysBounceVertical: false,
  contentContainerStyle: { gap: SPACING.small },
})`
  flex-grow: 0;
  margin: ${SPACING.small}px ${SPACING.medium}px 0px;
`;
