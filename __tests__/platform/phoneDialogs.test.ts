import { Alert } from 'react-native';
import { phoneDialogs } from '../../platform/phoneDialogs';

const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
const ALERT = { title: 'Couldn’t save', message: 'Free up some space.' };
const CONFIRMATION = {
  title: 'Sign out?',
  message: 'Your records leave this phone.',
  confirmLabel: 'Sign out',
  cancelLabel: 'Stay',
  confirmStyle: 'destructive',
} as const;

function pressButton(text: string) {
  const [, , buttons] = alertSpy.mock.lastCall;
  buttons.find(button => button.text === text).onPress();
}

/** Android's back button, or a tap outside the dialog. */
function dismissDialog() {
  const [, , , options] = alertSpy.mock.lastCall;
  options.onDismiss();
}

test.each([
  ['Sign out', true],
  ['Stay', false],
])(
  'the button %p resolves a confirmation to %p',
  async (text, expectedAnswer) => {
    const answer = phoneDialogs.requestConfirmation(CONFIRMATION);

    pressButton(text);

    expect(await answer).toBe(expectedAnswer);
  },
);

test('a dismissed confirmation resolves to false', async () => {
  const answer = phoneDialogs.requestConfirmation(CONFIRMATION);

  dismissDialog();

  expect(await answer).toBe(false);
});

test.each([
  ['OK', () => pressButton('OK')],
  ['a dismissal', dismissDialog],
])('%s resolves an alert', async (_description, closeAlert) => {
  const result = phoneDialogs.showAlert(ALERT);

  closeAlert();

  await expect(result).resolves.toBeUndefined();
});
