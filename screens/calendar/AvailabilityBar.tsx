import type { ReactElement } from 'react';
import { buildOptions, OptionGrid } from '../../components/inputs/OptionGrid';
import { ActionBar } from '../../components/layout/ActionBar';
import { Stack } from '../../components/layout/containers';
import { Caption } from '../../components/text';
import { useAccount, useRecord } from '../../contexts/AccountContext';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { DAY_STATE_LABELS } from '../../formatters/calendar';
import { formatShortDate } from '../../formatters/dates';
import { getAvailabilityId } from '../../model/calendar/availability';
import {
  buildAvailabilityChange,
  type DayState,
} from '../../model/calendar/calendarDays';
import type { IsoDate } from '../../model/common/isoDate';

const STATE_OPTIONS = buildOptions<DayState>(
  ['available', 'busy', 'unset'],
  DAY_STATE_LABELS,
);

function describeVisibility(
  date: IsoDate,
  markedState: DayState,
  sharedState: DayState,
): string {
  const dateText = formatShortDate(date);
  if (sharedState === 'unset') {
    return `Tell your connections if ${dateText} is free.`;
  }
  return markedState === 'unset'
    ? `You’re booked, so ${dateText} reads as busy.`
    : `Connections see ${dateText} as ${sharedState}.`;
}

interface Props {
  date: IsoDate;
  /** The state that connections see, which a show can make busy. */
  sharedState: DayState;
}

export function AvailabilityBar({ date, sharedState }: Props): ReactElement {
  const { userId } = useAccount();
  const saveChanges = useSaveChanges();
  const markedState =
    useRecord('availability', getAvailabilityId(userId, date))?.state ??
    'unset';

  const markDay = (state: DayState): void => {
    if (state !== markedState) {
      saveChanges([buildAvailabilityChange(userId, date, state)]);
    }
  };

  return (
    <ActionBar>
      <Stack>
        <Caption aria-live="polite" $align="center">
          {describeVisibility(date, markedState, sharedState)}
        </Caption>
        <OptionGrid
          options={STATE_OPTIONS}
          value={markedState}
          onChange={markDay}
        />
      </Stack>
    </ActionBar>
  );
}
