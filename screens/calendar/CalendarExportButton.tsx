import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { useTable } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useCalendarSync } from '../../contexts/calendar/useCalendarSync';
import { formatEventText } from '../../formatters/calendar';
import type { DeviceCalendar } from '../../model/calendar/calendarEvent';
import { buildEventSource } from '../../model/calendar/eventSource';
import { getUserMessage } from '../../model/common/UserFacingError';
import type { Show } from '../../model/shows/show';
import { CalendarChoiceModal } from './CalendarChoiceModal';

/** Adds `show` to the phone's calendar. The first use asks which calendar. */
export function CalendarExportButton({ show }: { show: Show }): ReactElement {
  const { dialogs, sharing } = useServices();
  const { settings, saveSettings, exportShow, requestCalendars } =
    useCalendarSync();
  const itinerary = useTable('itineraryItem').listByShow(show.id);
  const [choices, setChoices] = useState<DeviceCalendar[] | null>(null);

  const offerManualExport = async (exportError: unknown): Promise<void> => {
    const shouldShare = await dialogs.requestConfirmation({
      title: 'Couldn’t add this show',
      message: `${getUserMessage(exportError)} Or share the details and add it by hand.`,
      confirmLabel: 'Share details',
      cancelLabel: 'Not now',
      confirmStyle: 'default',
    });
    if (shouldShare) {
      await sharing
        .shareText(formatEventText(buildEventSource(show, itinerary)))
        .catch(error =>
          dialogs.showAlert({
            title: 'Couldn’t share',
            message: getUserMessage(error),
          }),
        );
    }
  };

  const exportToCalendar = async (calendar: DeviceCalendar): Promise<void> => {
    await saveSettings({ calendar });
    await exportShow(show.id);
    dialogs.showAlert({
      title: `Added to “${calendar.title}”`,
      message: 'Gigtill updates the event when the show changes.',
    });
  };

  const startExport = async (): Promise<void> => {
    const calendars = await requestCalendars();
    const target = calendars.find(({ id }) => id === settings.calendar?.id);
    if (target) {
      await exportToCalendar(target);
    } else {
      setChoices(calendars);
    }
  };

  return (
    <>
      <Button
        label="Calendar"
        icon="calendar-export"
        onPress={() => startExport().catch(offerManualExport)}
      />
      {choices && (
        <CalendarChoiceModal
          calendars={choices}
          selectedId={null}
          onSelect={calendar =>
            calendar && exportToCalendar(calendar).catch(offerManualExport)
          }
          onClose={() => setChoices(null)}
        />
      )}
    </>
  );
}
