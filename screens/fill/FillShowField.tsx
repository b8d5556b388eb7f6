import type { ReactElement } from 'react';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import type { Choice } from '../../components/inputs/ChoiceModal';
import { useAccount, useTables } from '../../contexts/AccountContext';
import type { FieldBinding } from '../../contexts/editing/useDraft';
import { useNow } from '../../contexts/useNow';
import { formatFullDate, formatShortDate } from '../../formatters/dates';
import { joinDetails } from '../../formatters/text';
import { canRequestFill } from '../../model/fill/fillRequest';
import { getShowName } from '../../model/shows/show';
import { listUpcomingShows } from '../../model/shows/userShows';

export function FillShowField(
  field: FieldBinding<string | null>,
): ReactElement {
  const { userId } = useAccount();
  const now = useNow();
  const tables = useTables('show', 'lineupMember');
  const chosenShow = tables.show.getById(field.value);

  const listChoices = (): Choice[] =>
    listUpcomingShows(tables, userId, now)
      .filter(show => show.ownerId === userId && canRequestFill(show, now))
      .map(show => ({
        id: show.id,
        title: getShowName(show),
        subtitle: formatFullDate(show.date),
      }));

  return (
    <ChoiceField
      {...field}
      label="Show"
      hint={
        chosenShow ? undefined : 'One that you lead and that hasn’t started.'
      }
      noneLabel="None"
      valueText={
        chosenShow
          ? joinDetails(
              getShowName(chosenShow),
              formatShortDate(chosenShow.date),
            )
          : null
      }
      listChoices={listChoices}
    />
  );
}
