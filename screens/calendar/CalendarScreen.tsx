import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { IconButton } from '../../components/buttons/IconButton';
import { LinkButton } from '../../components/buttons/LinkButton';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SectionNote } from '../../components/layout/SectionNote';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { ListRow } from '../../components/lists/ListRow';
import { ShowRow } from '../../components/shows/ShowRow';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useMarkedDay } from '../../contexts/calendar/useMarkedDay';
import { useToday } from '../../contexts/useNow';
import { formatShortDate } from '../../formatters/dates';
import { formatShowDate } from '../../formatters/shows';
import {
  buildCalendarDays,
  getCalendarDay,
  type DayState,
} from '../../model/calendar/calendarDays';
import { groupItems } from '../../model/common/collections';
import type { IsoDate } from '../../model/common/isoDate';
import { listUserShows } from '../../model/shows/userShows';
import { AssistantButton } from '../assistant/AssistantButton';
import { AvailabilityBar } from './AvailabilityBar';
import { Legend } from './month/Legend';
import { MonthGrid } from './month/MonthGrid';
import { MonthSwitcher } from './month/MonthSwitcher';

const NEXT_DAY_STATES: Record<DayState, DayState> = {
  unset: 'available',
  available: 'busy',
  busy: 'unset',
};

export function CalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember', 'availability');
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const date = selectedDate ?? today;
  const days = useMemo(
    () => buildCalendarDays(tables, userId),
    [tables, userId],
  );
  const showsByDate = useMemo(
    () => groupItems(listUserShows(tables, userId), show => show.date),
    [tables, userId],
  );
  const shows = showsByDate.get(date) ?? [];
  const { markedState, markDay } = useMarkedDay(date);

  const handleDayPress = (pressedDate: IsoDate): void => {
    if (pressedDate === date) {
      markDay(NEXT_DAY_STATES[markedState]);
    } else {
      setSelectedDate(pressedDate);
    }
  };

  return (
    <Screen>
      <HeaderPanel
        title="Calendar"
        left={
          <IconButton
            icon="calendar-sync-outline"
            label="Calendar settings"
            onPress={() => navigation.navigate('CalendarSettings')}
          />
        }
        right={<AssistantButton />}
      />
      <ScrollContent>
        <SummaryPanel>
          <MonthSwitcher selectedDate={date} onSelectDate={setSelectedDate} />
        </SummaryPanel>
        <MonthGrid
          days={days}
          selectedDate={date}
          onSelectDate={handleDayPress}
        />
        <Legend kinds={['show', 'available', 'busy']} />
        <SectionHeader title={formatShowDate(date, today)}>
          {date !== today && (
            <LinkButton
              label="Go to today"
              onPress={() => setSelectedDate(null)}
            />
          )}
        </SectionHeader>
        {shows.length === 0 && <SectionNote>No shows this day.</SectionNote>}
        {shows.map(show => (
          <ShowRow key={show.id} show={show} />
        ))}
        <ListRow
          icon="calendar-plus"
          title={`Add a show on ${formatShortDate(date)}`}
          onPress={() =>
            navigation.navigate('ShowEdit', { initialFields: { date } })
          }
        />
      </ScrollContent>
      <AvailabilityBar
        date={date}
        sharedState={getCalendarDay(days, date).state}
      />
    </Screen>
  );
}
