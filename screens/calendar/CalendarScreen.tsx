import { addMonths } from 'date-fns/addMonths';
import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { IconButton } from '../../components/inputs/IconButton';
import { HeaderPanel } from '../../components/layout/HeaderPanel';
import { Screen } from '../../components/layout/Screen';
import { VirtualList } from '../../components/lists/VirtualList';
import { ShowRow } from '../../components/shows/ShowRow';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useToday } from '../../contexts/useNow';
import { formatMonth } from '../../formatters/dates';
import {
  getIsoMonth,
  getLocalIsoDate,
  getLocalNoon,
} from '../../model/common/isoDate';
import { listUserShows } from '../../model/shows/userShows';

export function CalendarScreen(): ReactElement {
  const { userId } = useAccount();
  const tables = useTables('show', 'lineupMember');
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getIsoMonth(
    getLocalIsoDate(addMonths(getLocalNoon(useToday()), monthOffset)),
  );
  const shows = useMemo(
    () =>
      listUserShows(tables, userId).filter(
        show => getIsoMonth(show.date) === month,
      ),
    [tables, userId, month],
  );

  return (
    <Screen>
      <HeaderPanel
        title={formatMonth(month)}
        left={
          <IconButton
            icon="chevron-left"
            label="Previous month"
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
        }
        right={
          <IconButton
            icon="chevron-right"
            label="Next month"
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        }
      />
      <VirtualList
        items={shows}
        renderItem={show => <ShowRow show={show} />}
        empty={
          <EmptyState
            icon="calendar-blank-outline"
            title="No shows this month"
            message="Add one from Home."
          />
        }
      />
    </Screen>
  );
}
