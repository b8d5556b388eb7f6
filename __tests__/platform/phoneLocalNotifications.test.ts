import { Platform } from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from 'react-native-notify-kit';
import {
  phoneLocalNotifications,
  registerNotificationHandlers,
} from '../../platform/phoneLocalNotifications';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const library = notifee as unknown as Record<string, jest.Mock>;

const payload = { kind: 'showReminder', refId: 'show-1' } as const;
const reminder = {
  id: 'reminder:show-1:2',
  title: 'R&B <live>',
  body: 'Set 8:00 PM',
  triggerAt: Date.parse('2100-01-01T00:00:00Z'),
  payload,
};

async function waitForTap() {
  let unsubscribe = () => {};
  const tap = await new Promise(resolve => {
    unsubscribe = phoneLocalNotifications.subscribeToTaps(resolve);
  });
  unsubscribe();
  return tap;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

test.each([
  ['NOT_DETERMINED', 'ENABLED', 'denied'],
  ['DENIED', 'ENABLED', 'denied'],
  ['AUTHORIZED', 'DISABLED', 'inexact'],
  ['AUTHORIZED', 'ENABLED', 'granted'],
] as const)(
  'status %s with exact alarms %s reads as %s',
  async (status, alarm, expected) => {
    library.isChannelBlocked.mockResolvedValue(false);
    library.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
      android: { alarm: AndroidNotificationSetting[alarm] },
    });

    expect(await phoneLocalNotifications.getPermission()).toBe(expected);
  },
);

test('a reminder uses an exact alarm that fires while the phone is idle', async () => {
  await phoneLocalNotifications.scheduleNotification(reminder);

  expect(library.createTriggerNotification.mock.calls[0][1]).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 4_102_444_800_000,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  ['android', 'R&amp;B &lt;live&gt;'],
  ['ios', 'R&B <live>'],
] as const)(
  'on %s a title with markup is sent as %s',
  async (platformName, expected) => {
    jest.replaceProperty(Platform, 'OS', platformName);

    await phoneLocalNotifications.scheduleNotification(reminder);

    expect(library.createTriggerNotification.mock.calls[0][0].title).toBe(
      expected,
    );
  },
);

test('a reminder whose time has passed is skipped', async () => {
  await phoneLocalNotifications.scheduleNotification({
    ...reminder,
    triggerAt: Date.now() - 1,
  });

  expect(library.createTriggerNotification).not.toHaveBeenCalled();
});

test('a banner has its own channel and carries what a tap opens', async () => {
  await phoneLocalNotifications.displayNotification({
    id: 'notification-1',
    title: 'Priya needs a sub on bass',
    body: '$200.00',
    payload: { kind: 'fillRequest', refId: 'request-1' },
  });

  expect(library.displayNotification.mock.calls[0][0]).toMatchObject({
    title: 'Priya needs a sub on bass',
    data: { kind: 'fillRequest', refId: 'request-1' },
    android: { channelId: 'activity' },
  });
});

test('a background tap reaches a later subscriber', async () => {
  registerNotificationHandlers();
  const [[handleBackgroundEvent]] = library.onBackgroundEvent.mock.calls;

  await handleBackgroundEvent({
    type: EventType.PRESS,
    detail: { notification: { data: payload } },
  });

  expect(await waitForTap()).toEqual({ kind: 'showReminder', refId: 'show-1' });
});

test('the tap that launched the app on Android is reported', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  library.getInitialNotification.mockResolvedValue({
    notification: { data: payload },
  });

  expect(await waitForTap()).toEqual({ kind: 'showReminder', refId: 'show-1' });
});
