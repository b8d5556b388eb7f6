import { useState, type ReactElement } from 'react';
import { OutlinedIconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { buildOptions, OptionField } from '../../components/inputs/OptionGrid';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ListToolbar } from '../../components/lists/ListToolbar';
import { VirtualList } from '../../components/lists/VirtualList';
import { useSongSearch } from '../../contexts/songs/useSongSearch';
import {
  SONG_SORT_FIELDS,
  type SongSortField,
} from '../../model/songs/searchSongs';
import type { ScreenProps } from '../../navigation/routes';
import { SongRow } from './SongRow';

const SORT_OPTIONS = buildOptions(SONG_SORT_FIELDS, {
  title: 'Title',
  key: 'Key',
  bpm: 'Tempo',
  lengthSec: 'Length',
});

export function SongsScreen({
  navigation,
}: ScreenProps<'Songs'>): ReactElement {
  const [query, setQuery] = useState('');
  const [sortField, setSortField] = useState<SongSortField>('title');
  const [isSortOpen, setIsSortOpen] = useState(false);
  const songs = useSongSearch(query, sortField);

  return (
    <Screen>
      <HeaderPanel title="Songs">
        <ListToolbar
          searchLabel="Search songs"
          query={query}
          onQueryChange={setQuery}
        >
          <OutlinedIconButton
            icon="sort"
            label="Sort songs"
            onPress={() => setIsSortOpen(!isSortOpen)}
          />
          <OutlinedIconButton
            icon="plus"
            label="Add song"
            variant="primary"
            onPress={() => navigation.navigate('SongEdit', {})}
          />
        </ListToolbar>
        {isSortOpen && (
          <OptionField
            label="Sort by"
            options={SORT_OPTIONS}
            columnCount={2}
            value={sortField}
            onChange={setSortField}
          />
        )}
      </HeaderPanel>
      <VirtualList
        items={songs}
        renderItem={song => <SongRow song={song} sortField={sortField} />}
        empty={
          <EmptyState
            icon="music-note-outline"
            title={query ? 'No songs match' : 'No songs yet'}
            message="Tap + to add one, then use it in any show’s setlist."
          />
        }
      />
    </Screen>
  );
}
