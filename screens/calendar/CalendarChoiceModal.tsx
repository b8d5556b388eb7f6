import type { ReactElement } from 'react';
import { ChoiceModal } from '../../components/inputs/ChoiceModal';
import type { DeviceCalendar } from '../../model/calendar/calendarEvent';

interface Props {
  calendars: readonly DeviceCalendar[];
  selectedId: string | null;
  noneLabel?: string;
  onSelect(calendar: DeviceCalendar | null): void;
  onClose(): void;
}

export function CalendarChoiceModal({
  calendars,
  onSelect,
  ...modal
}: Props): ReactElement {
  return (
    <ChoiceModal
      {...modal}
      title="Calendars"
      choices={calendars.map(({ id, title, accountName }) => ({
        id,
        title,
        subtitle: accountName,
      }))}
      onSelect={id =>
        onSelect(calendars.find(calendar => calendar.id === id) ?? null)
      }
    />
  );
}
