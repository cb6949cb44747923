import { render, screen } from '@testing-library/react-native';
import StreetMap from './StreetMap.ios';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  LocalTile: 'LocalTile',
}));
jest.mock('react-native', () => ({
  Settings: { get: key => ({ tileDirectory: '/Cauce.app/tiles' })[key] },
  StyleSheet: jest.requireActual('react-native').StyleSheet,
}));

beforeEach(() =>
  render(
    <StreetMap
      center={{ lat: 60, lng: -103 }}
      metersPerPoint={2}
      size={{ width: 500, height: 500 }}
    />,
  ),
);

it('shows the region that the size and the scale cover', () => {
  expect(screen.toJSON().props.region).toEqual({
    latitude: 60,
    longitude: -103,
    latitudeDelta: expect.closeTo(0.009, 4),
    longitudeDelta: expect.closeTo(0.018, 4),
  });
});

it("reads the tiles from the app's bundle", () => {
  expect(screen.toJSON().children[0].props.pathTemplate).toBe(
    '/Cauce.app/tiles/{z}/{x}/{y}.png',
  );
});
