import type { ReactElement } from 'react';
import { ListRow } from '../../../components/lists/ListRow';
import { CATEGORY_LABELS } from '../../../formatters/categories';
import { formatMediumDate } from '../../../formatters/dates';
import { formatSignedCents } from '../../../formatters/money';
import { joinDetails } from '../../../formatters/text';
import type { ImportCandidate } from '../../../model/import/importPreview';
import type {
  MoneyEntry,
  MoneyEntryFields,
} from '../../../model/money/moneyEntry';

function getEntryTitle({
  note,
  venueName,
  category,
}: MoneyEntryFields): string {
  return note || venueName || CATEGORY_LABELS[category];
}

function describeMatch(match: MoneyEntry): string {
  const description = `Matches “${getEntryTitle(match)}” on ${formatMediumDate(match.date)}`;
  return match.isAwaitingPayment
    ? `${description}. Mark that one paid so it counts.`
    : description;
}

interface Props {
  candidate: ImportCandidate;
  isIncluded: boolean;
  onChange(isIncluded: boolean): void;
}

export function CandidateRow({
  candidate: { rowNumber, fields, match, warning },
  isIncluded,
  onChange,
}: Props): ReactElement {
  return (
    <ListRow
      icon={isIncluded ? 'checkbox-marked-outline' : 'checkbox-blank-outline'}
      title={getEntryTitle(fields)}
      subtitle={`${formatMediumDate(fields.date)}\n${joinDetails(CATEGORY_LABELS[fields.category], `Row ${rowNumber}`)}`}
      warning={match ? describeMatch(match) : warning}
      value={formatSignedCents(fields.kind, fields.amountCents)}
      valueColor={isIncluded ? fields.kind : 'textSecondary'}
      isChecked={isIncluded}
      onPress={() => onChange(!isIncluded)}
    />
  );
}
