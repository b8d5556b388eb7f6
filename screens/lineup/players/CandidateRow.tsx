import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/buttons/IconButton';
import { Fill } from '../../../components/layout/containers';
import { ListRow } from '../../../components/lists/ListRow';
import { describeCandidate } from '../../../formatters/lineup';
import { joinDetails } from '../../../formatters/text';
import type { Availability } from '../../../model/calendar/availability';
import type { PlayerCandidate } from '../../../model/lineup/playerCandidates';
import { SPACING } from '../../../theme/metrics';

const AVAILABILITY_STYLES = {
  available: { label: 'Free', icon: 'check-circle-outline', color: 'income' },
  busy: { label: 'Busy', icon: 'minus-circle-outline', color: 'danger' },
  unknown: { label: null, icon: 'account-outline', color: 'accent' },
} as const;

const Container = styled.View`
  flex-direction: row;
`;

const ButtonCell = styled.View`
  justify-content: center;
  padding-right: ${SPACING.small}px;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.surface};
`;

interface Props {
  candidate: PlayerCandidate;
  /** The candidate's state on the show's date, if it is known. */
  availability: Availability['state'] | undefined;
  onPress(): void;
}

export function CandidateRow({
  candidate,
  availability,
  onPress,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { label, icon, color } = AVAILABILITY_STYLES[availability ?? 'unknown'];
  return (
    <Container>
      <Fill>
        <ListRow
          icon={icon}
          iconColor={color}
          title={candidate.name}
          subtitle={joinDetails(label, describeCandidate(candidate))}
          onPress={onPress}
        />
      </Fill>
      {candidate.source === 'network' && (
        <ButtonCell>
          <IconButton
            icon="calendar-search-outline"
            label={`Free dates of ${candidate.name}`}
            onPress={() =>
              navigation.navigate('FreeDates', { userId: candidate.id })
            }
          />
        </ButtonCell>
      )}
    </Container>
  );
}
