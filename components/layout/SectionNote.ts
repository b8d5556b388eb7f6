import styled from 'styled-components/native';
import { SPACING } from '../../theme/metrics';
import { Caption } from '../text';

/** A line of dim text below a SectionHeader, such as what to do when the section is empty. */
export const SectionNote = styled(Caption)`
  padding: 0px ${SPACING.medium}px ${SPACING.small}px;
`;
