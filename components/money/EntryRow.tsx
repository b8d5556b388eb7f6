import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { CATEGORY_LABELS } from '../../formatters/categories';
import { formatShortDate } from '../../formatters/dates';
import { formatCents, formatSignedCents } from '../../formatters/money';
import { joinDetails } from '../../formatters/text';
import type { Category, MoneyEntry } from '../../model/money/moneyEntry';
import type { IconName } from '../Icon';
import { ListRow } from '../lists/ListRow';

const CATEGORY_ICONS: Record<Category, IconName> = {
  show: 'microphone-variant',
  tips: 'hand-coin-outline',
  merch: 'tshirt-crew-outline',
  lessons: 'school-outline',
  session: 'headphones',
  other_income: 'cash-plus',
  gear: 'guitar-electric',
  travel: 'car-outline',
  supplies: 'package-variant-closed',
  food: 'silverware-fork-knife',
  fees: 'percent-outline',
  band_pay: 'account-music-outline',
  other_expense: 'cash-minus',
};

/** A money entry in a list. It opens the entry's editor. */
export const EntryRow = memo(function EntryRowContent({
  entry,
}: {
  entry: MoneyEntry;
}): ReactElement {
  const navigation = useNavigation();
  const { kind, amountCents, category, isAwaitingPayment } = entry;
  return (
    <ListRow
      icon={CATEGORY_ICONS[category]}
      title={entry.note || entry.venueName || CATEGORY_LABELS[category]}
      subtitle={joinDetails(
        CATEGORY_LABELS[category],
        formatShortDate(entry.date),
      )}
      warning={isAwaitingPayment ? 'Not paid yet' : undefined}
      value={
        isAwaitingPayment
          ? formatCents(amountCents)
          : formatSignedCents(kind, amountCents)
      }
      valueColor={isAwaitingPayment ? 'warning' : kind}
      onPress={() => navigation.navigate('EntryEdit', { entryId: entry.id })}
    />
  );
});
