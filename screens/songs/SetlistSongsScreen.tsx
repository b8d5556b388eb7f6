import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MissingRecordScreen } from '../../components/feedback/MissingRecordScreen';
import { SearchBox } from '../../components/inputs/SearchBox';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { MultiSelectList } from '../../components/lists/MultiSelectList';
import { useRecord } from '../../contexts/AccountContext';
import { useSetlistSelection } from '../../contexts/songs/useSetlistSelection';
import { useSongSearch } from '../../contexts/songs/useSongSearch';
import { describeSong } from '../../formatters/songs';
import { formatCount } from '../../formatters/text';
import { normalizeText } from '../../model/common/textSearch';
import type { ScreenProps } from '../../navigation/routes';

export function SetlistSongsScreen({
  route,
}: ScreenProps<'SetlistSongs'>): ReactElement {
  const show = useRecord('show', route.params.showId);
  const selection = useSetlistSelection(route.params.showId);
  const [query, setQuery] = useState('');
  const songs = useSongSearch(query, 'title');
  const choices = useMemo(
    () =>
      songs.map(song => ({
        id: song.id,
        title: song.title,
        subtitle: describeSong(song),
      })),
    [songs],
  );
  if (!show) {
    return <MissingRecordScreen title="Choose Songs" />;
  }

  const newTitle = query.trim();
  const canCreate =
    newTitle !== '' &&
    !songs.some(song => normalizeText(song.title) === normalizeText(newTitle));
  const createSong = async (): Promise<void> => {
    if (await selection.createSong(newTitle)) {
      setQuery('');
    }
  };

  return (
    <Screen>
      <HeaderPanel title="Choose Songs">
        <SearchBox
          label="Search songs"
          placeholder="Search or add a title"
          value={query}
          onChange={setQuery}
        />
        {canCreate && (
          <Button
            icon="plus"
            label={`Add “${newTitle}”`}
            onPress={createSong}
          />
        )}
      </HeaderPanel>
      <MultiSelectList
        choices={choices}
        selectedIds={selection.songIds}
        onChange={selection.setSongIds}
        empty={
          !canCreate && (
            <EmptyState
              icon="music-note-outline"
              title="No songs yet"
              message="Type a title above to add it to this setlist and to your songs."
            />
          )
        }
      />
      <ActionBar>
        <Button
          label={`Save ${formatCount(selection.songIds.length, 'song')}`}
          variant="primary"
          onPress={selection.saveAndLeave}
        />
      </ActionBar>
    </Screen>
  );
}
