import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MissingRecordScreen } from '../../components/feedback/MissingRecordScreen';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { Body } from '../../components/text';
import { useAccount, useRecord } from '../../contexts/AccountContext';
import { useSetlistEntries } from '../../contexts/songs/useSetlistEntries';
import { describeSong } from '../../formatters/songs';
import type { ScreenProps } from '../../navigation/routes';
import { SetlistEditor } from './SetlistEditor';
import { SetlistFigures } from './SetlistFigures';

export function SetlistScreen({ route }: ScreenProps<'Setlist'>): ReactElement {
  const { userId } = useAccount();
  const show = useRecord('show', route.params.showId);
  const entries = useSetlistEntries(route.params.showId);
  if (!show) {
    return <MissingRecordScreen title="Setlist" />;
  }
  return (
    <Screen>
      <HeaderPanel title="Setlist">
        <SetlistFigures show={show} entries={entries} />
      </HeaderPanel>
      {show.ownerId === userId ? (
        <SetlistEditor show={show} entries={entries} />
      ) : (
        <VirtualList
          items={entries}
          renderItem={(entry, index) => (
            <ListRow
              leading={
                <Body $color="textSecondary">
                  {String(index + 1).padStart(2, '0')}
                </Body>
              }
              title={entry.title}
              subtitle={describeSong(entry)}
            />
          )}
          empty={
            <EmptyState
              icon="playlist-music-outline"
              title="No setlist yet"
              message="The songs appear here when the leader adds them."
            />
          }
        />
      )}
    </Screen>
  );
}
