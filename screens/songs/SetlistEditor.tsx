import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ActionBar } from '../../components/layout/ActionBar';
import { ReorderableList } from '../../components/lists/ReorderableList';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { describeSong } from '../../formatters/songs';
import type { Show } from '../../model/shows/show';
import { buildSetlistReorder } from '../../model/songs/setlistChanges';
import type { SetlistEntry } from '../../model/songs/setlistEntry';
import { SetlistCopyModal } from './SetlistCopyModal';
import { SetlistEntrySheet } from './SetlistEntrySheet';

interface Props {
  show: Show;
  entries: SetlistEntry[];
}

export function SetlistEditor({ show, entries }: Props): ReactElement {
  const navigation = useNavigation();
  const saveChanges = useSaveChanges();
  const [openEntry, setOpenEntry] = useState<SetlistEntry | null>(null);
  const [isCopyOpen, setIsCopyOpen] = useState(false);

  return (
    <>
      <ReorderableList<SetlistEntry>
        items={entries}
        getTitle={entry => entry.title}
        getSubtitle={describeSong}
        onPressItem={setOpenEntry}
        onReorder={reorderedEntries =>
          saveChanges(buildSetlistReorder(reorderedEntries))
        }
        header={
          entries.length === 0 && (
            <EmptyState
              icon="playlist-music-outline"
              title="No setlist yet"
              message="Add songs, or copy the setlist of another show."
            />
          )
        }
      />
      <ActionBar>
        <Button
          label="Copy from…"
          accessibilityLabel="Copy from another show"
          onPress={() => setIsCopyOpen(true)}
        />
        <Button
          label="Add songs"
          variant="primary"
          onPress={() =>
            navigation.navigate('SetlistSongs', { showId: show.id })
          }
        />
      </ActionBar>
      {openEntry && (
        <SetlistEntrySheet
          entry={openEntry}
          onClose={() => setOpenEntry(null)}
        />
      )}
      {isCopyOpen && (
        <SetlistCopyModal show={show} onClose={() => setIsCopyOpen(false)} />
      )}
    </>
  );
}
