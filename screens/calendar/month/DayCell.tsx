import { createContext, type ReactElement } from 'react';
import type { DateData } from 'react-native-calendars';
import styled from 'styled-components/native';
import { Touchable } from '../../../components/buttons/Touchable';
import { Body } from '../../../components/text';
import { useRequiredContext } from '../../../contexts/useRequiredContext';
import { describeCalendarDay } from '../../../formatters/calendar';
import {
  getCalendarDay,
  type CalendarDays,
} from '../../../model/calendar/calendarDays';
import type { IsoDate } from '../../../model/common/isoDate';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { DaySymbol } from './DaySymbol';

const Cell = styled(Touchable)<{ $isSelected: boolean }>`
  align-self: stretch;
  align-items: center;
  justify-content: center;
  min-height: ${MIN_TOUCH_SIZE}px;
  border: 2px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
  border-radius: 4px;
  background-color: ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accentTint : 'transparent')};
`;

const TodayNumber = styled(Body)`
  font-weight: 700;
  text-decoration-line: underline;
`;

const SymbolRow = styled.View`
  flex-direction: row;
  align-items: center;
  height: 18px;
`;

interface DayCellContextValue {
  days: CalendarDays;
  today: IsoDate;
  selectedDate: IsoDate;
  onSelectDate(date: IsoDate): void;
}

/** The calendar library passes a cell only its own props, so the rest arrives by context. */
export const DayCellContext = createContext<DayCellContextValue | null>(null);

export function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const { days, today, selectedDate, onSelectDate } = useRequiredContext(
    DayCellContext,
    'DayCellContext',
  );
  if (!date) {
    return null;
  }
  const isoDate = date.dateString;
  const day = getCalendarDay(days, isoDate);
  const isSelected = isoDate === selectedDate;
  // A cross beside the note would read as a cancelled show.
  const isBusyWithShow = day.state === 'busy' && day.showCount > 0;
  const DayNumber = isoDate === today ? TodayNumber : Body;

  return (
    <Cell
      label={describeCalendarDay(isoDate, day)}
      accessibilityHint={isoDate === today ? 'Today' : undefined}
      aria-selected={isSelected}
      onPress={() => onSelectDate(isoDate)}
      $isSelected={isSelected}
    >
      <DayNumber
        maxFontSizeMultiplier={1.3}
        $color={
          isoDate < today && !isSelected ? 'textSecondary' : 'textPrimary'
        }
      >
        {date.day}
      </DayNumber>
      <SymbolRow>
        {day.showCount > 0 && <DaySymbol kind="show" />}
        {day.state !== 'unset' && !isBusyWithShow && (
          <DaySymbol kind={day.state} />
        )}
      </SymbolRow>
    </Cell>
  );
}
