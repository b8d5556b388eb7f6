import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SyncStatusIndicator } from '../../components/feedback/SyncStatusIndicator';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import type { BandRoster } from '../../model/bands/bandRoster';
import { ChatButton } from '../chats/ChatButton';
import { AddPlayerButton } from '../lineup/players/AddPlayerButton';
import { BandMemberRow } from './BandMemberRow';

export function BandOwnerView({ band, members }: BandRoster): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <HeaderPanel
        title={band.name}
        right={
          <IconButton
            icon="pencil-outline"
            label="Edit band"
            onPress={() => navigation.navigate('BandEdit', { bandId: band.id })}
          />
        }
      />
      <VirtualList
        items={members}
        getSectionTitle={() => 'Players and usual pay'}
        renderItem={member => <BandMemberRow member={member} />}
        empty={
          <EmptyState
            icon="account-music-outline"
            title="No players yet"
            message="Add your regulars with their instrument and usual pay. Each sees only their own pay."
          />
        }
      />
      <SyncStatusIndicator />
      <ActionBar>
        <AddPlayerButton
          rosterKey={{ memberType: 'bandMember', parentId: band.id }}
        />
        <ChatButton type="band" parentId={band.id} />
      </ActionBar>
    </Screen>
  );
}
