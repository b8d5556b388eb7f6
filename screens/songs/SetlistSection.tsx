import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkButton } from '../../components/buttons/LinkButton';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SectionNote } from '../../components/layout/SectionNote';
import { LinkRow } from '../../components/lists/ListRow';
import { useAccount } from '../../contexts/AccountContext';
import { useSetlistEntries } from '../../contexts/songs/useSetlistEntries';
import { describeUntimedSongs, formatDuration } from '../../formatters/songs';
import { formatCount, joinDetails } from '../../formatters/text';
import type { Show } from '../../model/shows/show';
import { measureSetlist } from '../../model/songs/setlistLength';

export function SetlistSection({ show }: { show: Show }): ReactElement | null {
  const navigation = useNavigation();
  const isOwner = show.ownerId === useAccount().userId;
  const entries = useSetlistEntries(show.id);
  if (!isOwner && entries.length === 0) {
    return null;
  }
  const length = measureSetlist(show, entries);
  const openSetlist = (): void =>
    navigation.navigate('Setlist', { showId: show.id });

  return (
    <>
      <SectionHeader title="Setlist">
        {isOwner && (
          <LinkButton
            label="Edit"
            accessibilityLabel="Edit setlist"
            onPress={openSetlist}
          />
        )}
      </SectionHeader>
      {entries.length === 0 ? (
        <SectionNote>Choose songs, or copy another show’s.</SectionNote>
      ) : (
        <LinkRow
          icon="playlist-music-outline"
          title={formatCount(entries.length, 'song')}
          subtitle={joinDetails(
            length.totalSec > 0 && formatDuration(length.totalSec),
            describeUntimedSongs(length),
          )}
          onPress={openSetlist}
        />
      )}
    </>
  );
}
