import { useMemo, type ReactElement } from 'react';
import { LinkButton } from '../../components/buttons/LinkButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { VirtualList } from '../../components/lists/VirtualList';
import { Caption } from '../../components/text';
import { useTable } from '../../contexts/AccountContext';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import { sortByText } from '../../model/common/textSearch';
import type { Block } from '../../model/network/block';
import { buildDelete } from '../../model/sync/change';

export function BlockedMusiciansScreen(): ReactElement {
  const table = useTable('block');
  const blocks = useMemo(
    () => sortByText(table.listAll(), block => block.name),
    [table],
  );
  const saveIfConfirmed = useSaveIfConfirmed();

  const removeBlock = ({ id, name }: Block): Promise<boolean> =>
    saveIfConfirmed(
      {
        title: `Unblock ${name}?`,
        message: 'They can find you and invite you again.',
        confirmLabel: 'Unblock',
      },
      [buildDelete('block', id)],
    );

  return (
    <Screen>
      <HeaderPanel title="Blocked">
        <Caption $align="center">
          Blocked musicians can’t find you, connect with you or invite you. They
          aren’t told.
        </Caption>
      </HeaderPanel>
      <VirtualList
        items={blocks}
        renderItem={block => (
          <ListRow
            icon="account-cancel-outline"
            title={block.name}
            trailing={
              <LinkButton
                label="Unblock"
                accessibilityLabel={`Unblock ${block.name}`}
                onPress={() => removeBlock(block)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="account-cancel-outline"
            title="Nobody is blocked"
            message="To block someone, tap their name under Musicians."
          />
        }
      />
    </Screen>
  );
}
