import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchBox } from '../../components/inputs/SearchBox';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { Caption } from '../../components/text';
import { useTables } from '../../contexts/AccountContext';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { formatFullDate } from '../../formatters/dates';
import { formatCount } from '../../formatters/text';
import { createTextMatcher } from '../../model/common/textSearch';
import { getShowName, type Show } from '../../model/shows/show';
import { listSetlistSources } from '../../model/songs/listSetlistSources';
import {
  buildSetlistAdditions,
  listCopyableSongIds,
} from '../../model/songs/setlistChanges';

interface Props {
  /** The show that receives the songs. */
  show: Show;
  onClose(): void;
}

export function SetlistCopyModal({ show, onClose }: Props): ReactElement {
  const saveChanges = useSaveChanges();
  const tables = useTables('show', 'setlistEntry', 'song');
  const [query, setQuery] = useState('');
  const sources = useMemo(
    () => listSetlistSources(tables, show),
    [tables, show],
  );
  const entries = tables.setlistEntry.listByShow(show.id);
  const matchesQuery = createTextMatcher(query);

  const copySongs = async (songIds: string[]): Promise<void> => {
    if (await saveChanges(buildSetlistAdditions(show.id, entries, songIds))) {
      onClose();
    }
  };

  const renderSource = (source: Show): ReactElement => {
    const songIds = listCopyableSongIds(tables, source.id);
    return (
      <ListRow
        title={getShowName(source)}
        subtitle={formatFullDate(source.date)}
        value={formatCount(songIds.length, 'song')}
        onPress={() => copySongs(songIds)}
      />
    );
  };

  return (
    <ModalScreen
      title="Copy Setlist"
      onClose={onClose}
      toolbar={
        <>
          <SearchBox label="Search shows" value={query} onChange={setQuery} />
          {entries.length > 0 && (
            <Caption>Songs you don’t have yet go at the end.</Caption>
          )}
        </>
      }
    >
      <VirtualList
        items={sources.filter(source => matchesQuery(getShowName(source)))}
        renderItem={renderSource}
        empty={
          <EmptyState
            icon="playlist-music-outline"
            title={query ? 'No shows match' : 'No setlists to copy'}
            message="Your other shows appear here once they have a setlist."
          />
        }
      />
    </ModalScreen>
  );
}
