import type { ReactElement } from 'react';
import { AlertCaption } from '../../components/feedback/AlertCaption';
import { buildOptions, OptionGrid } from '../../components/inputs/OptionGrid';
import { ActionBar } from '../../components/layout/ActionBar';
import { Stack } from '../../components/layout/containers';
import { useMarkedDay } from '../../contexts/calendar/useMarkedDay';
import { DAY_STATE_LABELS } from '../../formatters/calendar';
import { formatShortDate } from '../../formatters/dates';
import type { DayState } from '../../model/calendar/calendarDays';
import type { IsoDate } from '../../model/common/isoDate';
import { MAX_BAR_FONT_SCALE } from '../../theme/metrics';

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
  const { markedState, markDay } = useMarkedDay(date);
  return (
    <ActionBar>
      <Stack>
        <AlertCaption
          $align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {describeVisibility(date, markedState, sharedState)}
        </AlertCaption>
        <OptionGrid
          options={STATE_OPTIONS}
          value={markedState}
          onChange={markDay}
        />
      </Stack>
    </ActionBar>
  );
}
