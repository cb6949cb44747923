import Geolocation from 'react-native-geolocation-service';
import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

it('resolves the position with its accuracy', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 20.7, longitude: -103.4, accuracy: 12 } }),
  );

  expect(await location.getPosition()).toEqual({
    position: { lat: 20.7, lng: -103.4, accuracyMeters: 12 },
  });
});

it.each([
  [3, 'timeout'],
  [1, 'unavailable'],
  [2, 'unavailable'],
  [5, 'unavailable'],
])('resolves error code %d as "%s"', async (code, failure) => {
  Geolocation.getCurrentPosition.mockImplementationOnce((_onSuccess, onError) =>
    onError({ code }),
  );

  expect(await location.getPosition()).toEqual({ failure });
});
