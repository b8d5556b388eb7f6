import type { ReactElement } from 'react';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import type { Choice } from '../../../components/inputs/ChoiceModal';
import { useAccount, useTables } from '../../../contexts/AccountContext';
import { formatFullDate, formatShortDate } from '../../../formatters/dates';
import { joinDetails } from '../../../formatters/text';
import { countDaysBetween, type IsoDate } from '../../../model/common/isoDate';
import { getShowName } from '../../../model/shows/show';
import { listUserShows } from '../../../model/shows/userShows';

interface Props {
  value: string | null;
  onChange(showId: string | null): void;
  /** The shows closest to this date are listed first. */
  entryDate: IsoDate;
  hint?: string;
}

export function ShowLinkField({ entryDate, ...props }: Props): ReactElement {
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember');
  const linkedShow = tables.show.getById(props.value);

  const listChoices = (): Choice[] =>
    listUserShows(tables, userId)
      .map(show => ({
        show,
        dayDistance: Math.abs(countDaysBetween(entryDate, show.date)),
      }))
      .sort((left, right) => left.dayDistance - right.dayDistance)
      .map(({ show }) => ({
        id: show.id,
        title: getShowName(show),
        subtitle: formatFullDate(show.date),
      }));

  return (
    <ChoiceField
      {...props}
      label="Linked show"
      noneLabel="None"
      valueText={
        linkedShow
          ? joinDetails(
              getShowName(linkedShow),
              formatShortDate(linkedShow.date),
            )
          : null
      }
      listChoices={listChoices}
    />
  );
}
