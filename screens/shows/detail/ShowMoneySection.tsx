import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkButton } from '../../../components/buttons/LinkButton';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { SectionNote } from '../../../components/layout/SectionNote';
import { EntryRow } from '../../../components/money/EntryRow';
import { useTable } from '../../../contexts/AccountContext';
import { sortEntriesLatestFirst } from '../../../model/money/entryFilter';
import type { Show } from '../../../model/shows/show';
import { ShowPaymentActions } from '../../payouts/ShowPaymentActions';

export function ShowMoneySection({ show }: { show: Show }): ReactElement {
  const navigation = useNavigation();
  const entries = sortEntriesLatestFirst(
    useTable('moneyEntry').listByShow(show.id),
  );
  return (
    <>
      <SectionHeader title="Money">
        <LinkButton
          label="Add"
          accessibilityLabel="Add money to this show"
          onPress={() =>
            navigation.navigate('EntryEdit', {
              initialFields: { showId: show.id },
            })
          }
        />
      </SectionHeader>
      {entries.map(entry => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <SectionNote>
          Add a deposit, tips or an expense for this show.
        </SectionNote>
      )}
      <ShowPaymentActions show={show} />
    </>
  );
}
