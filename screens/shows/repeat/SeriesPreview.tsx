import type { ReactElement } from 'react';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { Stack } from '../../../components/layout/containers';
import { Body, Caption, Label } from '../../../components/text';
import { useServices } from '../../../contexts/AppContext';
import { useToday } from '../../../contexts/useNow';
import { formatShortDate } from '../../../formatters/dates';
import { describeConflict } from '../../../formatters/shows';
import { formatCount } from '../../../formatters/text';
import { getShowName, type Show } from '../../../model/shows/show';
import type { PlannedDate } from './useShowRepeat';

interface Props {
  show: Show;
  plannedDates: PlannedDate[];
}

/** What saving will create, below the conflicts that it would cause. */
export function SeriesPreview({ show, plannedDates }: Props): ReactElement {
  const timeZone = useServices().clock.getTimeZone();
  const today = useToday();
  const conflictLines = plannedDates.flatMap(({ date, conflicts }) =>
    conflicts.map(conflict => {
      const { title, detail } = describeConflict(conflict, timeZone);
      return `${formatShortDate(date)}: ${title}. ${detail}`;
    }),
  );
  const pastDateCount = plannedDates.filter(({ date }) => date < today).length;

  return (
    <>
      {conflictLines.length > 0 && (
        <StatusMessage
          tone="warning"
          title={formatCount(conflictLines.length, 'conflict')}
          detail={conflictLines.join('\n\n')}
        />
      )}
      {pastDateCount > 0 && (
        <StatusMessage
          tone="info"
          title={`${formatCount(pastDateCount, 'date is', 'dates are')} in the past`}
          detail="A past show is completed at once, and its fee counts as income."
        />
      )}
      <Stack>
        <Label>{formatCount(plannedDates.length, 'new show')}</Label>
        <Body>
          {plannedDates.map(({ date }) => formatShortDate(date)).join(', ')}
        </Body>
        <Caption>
          Each is a separate copy of {getShowName(show)}, with its times, fee,
          itinerary and setlist. The lineup is invited again. Payments and
          invoices aren’t copied.
        </Caption>
      </Stack>
    </>
  );
}
