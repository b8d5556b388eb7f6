import { useMemo, type ReactElement } from 'react';
import { Calendar, type DateData } from 'react-native-calendars';
import { useTheme } from 'styled-components/native';
import { useToday } from '../../../contexts/useNow';
import type { CalendarDays } from '../../../model/calendar/calendarDays';
import { getIsoMonth, type IsoDate } from '../../../model/common/isoDate';
import { FONT_SIZES } from '../../../theme/metrics';
import { DayCell, DayCellContext } from './DayCell';

interface Props {
  days: CalendarDays;
  selectedDate: IsoDate;
  onSelectDate(date: IsoDate): void;
}

/** The month of `selectedDate`. A swipe changes the month, and MonthSwitcher displays its name. */
export function MonthGrid({
  days,
  selectedDate,
  onSelectDate,
}: Props): ReactElement {
  const { colorScheme, colors } = useTheme();
  const today = useToday();
  const month = getIsoMonth(selectedDate);
  const cellContext = useMemo(
    () => ({ days, today, selectedDate, onSelectDate }),
    [days, today, selectedDate, onSelectDate],
  );

  const handleMonthChange = ({ dateString }: DateData): void => {
    if (getIsoMonth(dateString) !== month) {
      onSelectDate(dateString);
    }
  };

  return (
    <DayCellContext value={cellContext}>
      <Calendar
        // The library reads `theme` only when it mounts.
        key={colorScheme}
        theme={{
          calendarBackground: colors.background,
          textSectionTitleColor: colors.textSecondary,
          textDayHeaderFontSize: FONT_SIZES.tab,
          weekVerticalMargin: 1,
        }}
        initialDate={`${month}-01`}
        onMonthChange={handleMonthChange}
        dayComponent={DayCell}
        renderHeader={() => null}
        enableSwipeMonths
        hideArrows
        hideExtraDays
      />
    </DayCellContext>
  );
}
