import { useState, type ReactElement } from 'react';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { PickerField } from '../../../components/inputs/PickerField';
import { SwitchRow } from '../../../components/inputs/SwitchRow';
import { Caption } from '../../../components/text';
import { useCalendarSync } from '../../../contexts/calendar/useCalendarSync';
import { useAsyncAction } from '../../../contexts/useAsyncAction';
import { joinDetails } from '../../../formatters/text';
import type { DeviceCalendar } from '../../../model/calendar/calendarEvent';
import { CalendarChoiceModal } from '../CalendarChoiceModal';

export function CalendarSyncSection(): ReactElement {
  const {
    settings,
    errorMessage: syncErrorMessage,
    saveSettings,
    requestCalendars,
  } = useCalendarSync();
  const { runAction, errorMessage: actionErrorMessage } = useAsyncAction();
  const [choices, setChoices] = useState<DeviceCalendar[] | null>(null);
  const errorMessage = actionErrorMessage ?? syncErrorMessage;
  const target = settings.calendar;

  return (
    <>
      <PickerField
        label="Phone calendar"
        valueText={target && joinDetails(target.title, target.accountName)}
        placeholder="Choose a calendar"
        onPress={() =>
          runAction(async () => setChoices(await requestCalendars()))
        }
      />
      <Caption>
        Events show the name, place, times and itinerary. Pay and your notes
        stay in Gigtill.
      </Caption>
      {errorMessage && (
        <StatusMessage
          tone="warning"
          title="Your calendar isn’t syncing"
          detail={`${errorMessage} To add a show by hand, open it and tap Calendar.`}
        />
      )}
      {target && (
        <SwitchRow
          label="Sync all my shows"
          hint="Adds every upcoming show you’re booked on. Shows already added stay up to date either way."
          value={settings.isSyncingAll}
          onChange={isSyncingAll =>
            runAction(() => saveSettings({ isSyncingAll }))
          }
        />
      )}
      {choices && (
        <CalendarChoiceModal
          calendars={choices}
          selectedId={target?.id ?? null}
          noneLabel="Don’t sync"
          onSelect={calendar => runAction(() => saveSettings({ calendar }))}
          onClose={() => setChoices(null)}
        />
      )}
    </>
  );
}
