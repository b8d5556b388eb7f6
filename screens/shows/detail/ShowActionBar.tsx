import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { ActionBar } from '../../../components/layout/ActionBar';
import { useAccount, useTable } from '../../../contexts/AccountContext';
import type { Show } from '../../../model/shows/show';
import { CalendarExportButton } from '../../calendar/CalendarExportButton';
import { ChatButton } from '../../chats/ChatButton';

export function ShowActionBar({ show }: { show: Show }): ReactElement | null {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const showId = show.id;
  const members = useTable('lineupMember').listByShow(showId);
  const isOwner = show.ownerId === userId;
  const isPlaying =
    isOwner ||
    members.some(
      member => member.userId === userId && member.status === 'confirmed',
    );

  if (!isPlaying) {
    return null;
  }
  return (
    <ActionBar>
      <ChatButton type="show" parentId={showId} />
      {members.length > 0 && (
        <Button
          label="Payouts"
          icon="hand-coin-outline"
          onPress={() => navigation.navigate('Payouts', { showId })}
        />
      )}
      {isOwner && (
        <Button
          label="Invoice"
          icon="file-document-outline"
          onPress={() => navigation.navigate('Invoice', { showId })}
        />
      )}
      {show.status !== 'cancelled' && <CalendarExportButton show={show} />}
    </ActionBar>
  );
}
