import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { PhoneMap, selectPhoneMap } from '../../platform/views/PhoneMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
}));

const coordinate = { latitude: 36.15, longitude: -86.77 };

function renderMap() {
  const onPressPosition = jest.fn();
  const view = render(
    <PhoneMap
      initialRegion={{ center: { lat: 36, lng: -86 }, radiusKm: 25 }}
      colorScheme="dark"
      pins={[]}
      pinColor="teal"
      onPressPosition={onPressPosition}
    />,
  );
  return { mapProps: view.UNSAFE_getByType(MapView).props, onPressPosition };
}

test('a radius becomes a span in degrees', () => {
  expect(renderMap().mapProps.initialRegion).toEqual({
    latitude: 36,
    longitude: -86,
    latitudeDelta: expect.closeTo(0.45),
    longitudeDelta: expect.closeTo(0.56),
  });
});

test.each([
  ['onPress', { coordinate, action: 'press' }],
  ['onPoiClick', { coordinate, placeId: 'place-1', name: 'Blue Room' }],
])('%s reports the pressed position', (handlerName, nativeEvent) => {
  const { mapProps, onPressPosition } = renderMap();

  mapProps[handlerName]({ nativeEvent });

  expect(onPressPosition).toHaveBeenCalledWith({ lat: 36.15, lng: -86.77 });
});

test('a press on a marker reports no position', () => {
  const { mapProps, onPressPosition } = renderMap();

  mapProps.onPress({ nativeEvent: { coordinate, action: 'marker-press' } });

  expect(onPressPosition).not.toHaveBeenCalled();
});

test.each([
  ['ios', false, true],
  ['android', true, true],
  ['android', false, false],
] as const)(
  'on %s with hasMapsKey %s, having a map is %s',
  (platform, hasMapsKey, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(selectPhoneMap(hasMapsKey) !== null).toBe(expected);
  },
);
