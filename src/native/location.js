import Geolocation from 'react-native-geolocation-service';

const TIMEOUT_ERROR_CODE = 3;
const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  // Both default to infinity.
  maximumAge: 10000,
  timeout: 15000,
  // Android's settings dialog would interrupt every periodic update.
  showLocationDialog: false,
  forceRequestLocation: true,
};

export const location = {
  /**
   * Needs the location permission.
   *
   * @returns {Promise<{position?: {lat: number, lng: number, accuracyMeters: number},
   *   failure?: 'timeout' | 'unavailable'}>}
   */
  getPosition: () =>
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude, accuracy } }) =>
          resolve({
            position: {
              lat: latitude,
              lng: longitude,
              accuracyMeters: accuracy,
            },
          }),
        ({ code }) =>
          resolve({
            failure: code === TIMEOUT_ERROR_CODE ? 'timeout' : 'unavailable',
          }),
        POSITION_OPTIONS,
      ),
    ),
};
