import { useState, type ReactElement } from 'react';
import { QueryPlaceholder } from '../../components/feedback/QueryPlaceholder';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SummaryPanel } from '../../components/layout/SummaryPanel';
import { ListRow } from '../../components/lists/ListRow';
import { Body } from '../../components/text';
import { useRecord } from '../../contexts/AccountContext';
import { useFreeDates } from '../../contexts/calendar/useFreeDates';
import { useToday } from '../../contexts/useNow';
import { formatFullDate } from '../../formatters/dates';
import {
  getCalendarDay,
  type DayState,
} from '../../model/calendar/calendarDays';
import { getIsoMonth } from '../../model/common/isoDate';
import type { ScreenProps } from '../../navigation/routes';
import { Legend } from './month/Legend';
import { MonthGrid } from './month/MonthGrid';
import { MonthSwitcher } from './month/MonthSwitcher';

const STATE_DESCRIPTIONS: Record<DayState, string> = {
  available: 'Available for work.',
  busy: 'Busy that day.',
  unset: 'Nothing marked. Ask to be sure.',
};

export function FreeDatesScreen({
  route,
}: ScreenProps<'FreeDates'>): ReactElement {
  const { userId } = route.params;
  const musician = useRecord('musician', userId);
  const [date, setDate] = useState(useToday());
  const query = useFreeDates(userId, getIsoMonth(date));

  return (
    <Screen>
      <HeaderPanel title="Free Dates" />
      <ScrollContent>
        <SummaryPanel>
          {musician && (
            <Body $align="center" numberOfLines={2}>
              {musician.name}
            </Body>
          )}
          <MonthSwitcher selectedDate={date} onSelectDate={setDate} />
        </SummaryPanel>
        <QueryPlaceholder query={query} />
        {query.status === 'loaded' && (
          <>
            <MonthGrid
              days={query.data}
              selectedDate={date}
              onSelectDate={setDate}
            />
            <Legend kinds={['available', 'busy']} />
            <ListRow
              title={formatFullDate(date)}
              subtitle={
                STATE_DESCRIPTIONS[getCalendarDay(query.data, date).state]
              }
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
