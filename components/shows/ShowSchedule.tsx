import type { ReactElement } from 'react';
import { useServices } from '../../contexts/AppContext';
import { useToday } from '../../contexts/useNow';
import {
  formatSetTimes,
  formatShowDate,
  SHOW_STATUS_LABELS,
} from '../../formatters/shows';
import { joinDetails } from '../../formatters/text';
import type { Show } from '../../model/shows/show';
import { Body } from '../text';

/** A show's date and times for a header panel, with its status unless it is booked. */
export function ShowSchedule({ show }: { show: Show }): ReactElement {
  const { clock } = useServices();
  const today = useToday();
  return (
    <Body
      $align="center"
      $color={show.status === 'cancelled' ? 'danger' : 'textPrimary'}
    >
      {joinDetails(
        formatShowDate(show.date, today),
        formatSetTimes(show, clock.getTimeZone()),
        show.status !== 'booked' && SHOW_STATUS_LABELS[show.status],
      )}
    </Body>
  );
}
