import { fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { PhoneSkeletonList } from '../../platform/views/PhoneSkeletonList';

jest.useFakeTimers();

test('the library draws one placeholder per row once it has its size', () => {
  render(
    <PhoneSkeletonList
      rowCount={3}
      baseColor="#222222"
      highlightColor="#444444"
    />,
  );

  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 320, height: 200 } },
  });

  const rows = screen
    .UNSAFE_getAllByType(View)
    .filter(view => StyleSheet.flatten(view.props.style)?.height === 56);
  expect(rows).toHaveLength(3);
});
