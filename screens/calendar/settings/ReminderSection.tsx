import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { StatusMessage } from '../../../components/feedback/StatusMessage';
import { Stack } from '../../../components/layout/containers';
import { Caption, Label } from '../../../components/text';
import {
  useReminders,
  type ReminderControls,
} from '../../../contexts/calendar/useReminders';
import { useAsyncAction } from '../../../contexts/useAsyncAction';

const STATUS_MESSAGES: Record<
  ReminderControls['status'],
  ComponentProps<typeof StatusMessage>
> = {
  notRequested: {
    tone: 'info',
    title: 'No reminders yet',
    detail: 'Gigtill asks to send them once you have a show coming up.',
  },
  granted: { tone: 'success', title: 'Reminders are on' },
  inexact: {
    tone: 'warning',
    title: 'Reminders can be an hour late',
    detail: 'Allow “Alarms & reminders” for Gigtill to get them on time.',
  },
  denied: {
    tone: 'warning',
    title: 'Reminders are off',
    detail:
      'Allow notifications for Gigtill, or add your shows to your phone’s calendar and set alerts there.',
  },
  failed: {
    tone: 'error',
    title: 'Couldn’t set your reminders',
    detail: 'Try again, or set an alarm for your next show.',
  },
};

export function ReminderSection(): ReactElement {
  const { status, requestUpdate, openPhoneSettings } = useReminders();
  const { runAction, errorMessage } = useAsyncAction();

  return (
    <Stack>
      <Label role="heading">Reminders</Label>
      <StatusMessage {...STATUS_MESSAGES[status]} />
      {(status === 'denied' || status === 'inexact') && (
        <Button
          label="Open phone settings"
          onPress={() => runAction(openPhoneSettings)}
        />
      )}
      {status === 'failed' && <Button label="Retry" onPress={requestUpdate} />}
      {errorMessage && <StatusMessage tone="error" title={errorMessage} />}
      <Caption>
        They come 24 hours and 2 hours before a show’s first itinerary item or
        set start.
      </Caption>
    </Stack>
  );
}
