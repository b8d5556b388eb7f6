import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { LinkButton } from '../../components/buttons/LinkButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ShowRow } from '../../components/shows/ShowRow';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useNow } from '../../contexts/useNow';
import { listUpcomingShows } from '../../model/shows/userShows';

const MAX_SHOW_COUNT = 5;

export function NextShows(): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember');
  const now = useNow();
  const shows = useMemo(
    () => listUpcomingShows(tables, userId, now),
    [tables, userId, now],
  );

  if (tables.show.listAll().length === 0) {
    return (
      <EmptyState
        icon="microphone-variant"
        title="No shows yet"
        message="Add your next gig, and it appears here."
      >
        <Button
          label="Learn"
          icon="school-outline"
          onPress={() => navigation.navigate('Learn')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionHeader title="Next shows">
        <LinkButton
          label="All shows"
          onPress={() => navigation.navigate('Shows')}
        />
      </SectionHeader>
      {shows.slice(0, MAX_SHOW_COUNT).map(show => (
        <ShowRow key={show.id} show={show} />
      ))}
      {shows.length === 0 && (
        <EmptyState
          icon="calendar-blank-outline"
          title="Nothing coming up"
          message="Add your next gig when you book it."
        />
      )}
    </>
  );
}
