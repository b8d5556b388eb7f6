import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ActionBar } from '../../components/layout/ActionBar';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { LinkRow, type ListRowProps } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { formatCount, joinDetails } from '../../formatters/text';
import { listUserBands, type BandRoster } from '../../model/bands/bandRoster';
import type { ScreenProps } from '../../navigation/routes';

function describeBandRow(
  { band, members }: BandRoster,
  userId: string,
): ListRowProps & { id: string } {
  const isInvited = members.some(
    member => member.userId === userId && member.status === 'invited',
  );
  const playerCountWithLeader = members.length + 1;
  return {
    id: band.id,
    title: band.name,
    subtitle: joinDetails(
      band.ownerId === userId ? 'Your band' : `${band.ownerName}’s band`,
      formatCount(playerCountWithLeader, 'player'),
    ),
    warning: isInvited ? 'Needs your answer' : undefined,
  };
}

export function BandsScreen({
  navigation,
}: ScreenProps<'Bands'>): ReactElement {
  const { userId } = useAccount();
  const tables = useTables('band', 'bandMember');
  const rows = useMemo(
    () =>
      listUserBands(tables, userId).map(roster =>
        describeBandRow(roster, userId),
      ),
    [tables, userId],
  );

  return (
    <Screen>
      <HeaderPanel title="Bands" />
      <VirtualList
        items={rows}
        renderItem={({ id, ...row }) => (
          <LinkRow
            {...row}
            icon="account-group-outline"
            onPress={() => navigation.navigate('Band', { bandId: id })}
          />
        )}
        empty={
          <EmptyState
            icon="account-group-outline"
            title="No bands yet"
            message="Save your regular players and their usual pay, then fill a lineup in one tap."
          />
        }
      />
      <ActionBar>
        <Button
          label="Add band"
          icon="plus"
          variant="primary"
          onPress={() => navigation.navigate('BandEdit', {})}
        />
      </ActionBar>
    </Screen>
  );
}
