import { fireEvent, render, screen } from '@testing-library/react-native';
import { PhoneDateTimePicker } from '../../platform/views/PhoneDateTimePicker';

// The library's JavaScript runs. Only its native module is replaced.
jest.mock('react-native-date-picker', () => {
  require('react-native').NativeModules.RNDatePicker = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('react-native-date-picker');
});

test.each([
  ['date', '2027-01-15', '2027-12-31'],
  ['time', '20:00', '23:30'],
] as const)(
  'the %s picker reports the local value on its wheels',
  (mode, value, expected) => {
    const onChange = jest.fn();
    render(
      <PhoneDateTimePicker
        mode={mode}
        value={value}
        onChange={onChange}
        colorScheme="dark"
      />,
    );

    fireEvent(screen.root, 'change', {
      nativeEvent: { timestamp: new Date(2027, 11, 31, 23, 30).getTime() },
    });

    expect(onChange).toHaveBeenCalledWith(expected);
  },
);
