import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import type { VenuePay } from '../../../model/payouts/venuePay';
import { getShowName, type Show } from '../../../model/shows/show';

interface Props {
  show: Show;
  venuePay: VenuePay;
}

/** Opens a filled-in income entry, where the member can correct the amount and the date. */
export function MarkReceivedButton({ show, venuePay }: Props): ReactElement {
  const navigation = useNavigation();
  const openEntry = (): void =>
    navigation.navigate('EntryEdit', {
      entryId: venuePay.entryId,
      initialFields: {
        showId: show.id,
        note: getShowName(show),
        category: 'show',
        autoCategorized: false,
        amountCents: venuePay.amountCents ?? NaN,
      },
    });
  return <Button label="Mark received" variant="primary" onPress={openEntry} />;
}
