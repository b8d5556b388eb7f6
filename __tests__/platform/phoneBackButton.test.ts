import { BackHandler } from 'react-native';
import { phoneBackButton } from '../../platform/phoneBackButton';

test('an intercepted press does not reach the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  phoneBackButton.interceptPresses(listener);
  const handlePress = addEventListener.mock.calls[0][1] as () => boolean;

  const isHandled = handlePress();

  expect(isHandled).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
