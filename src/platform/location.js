import Geolocation from '@react-native-community/geolocation';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 8000,
  maximumAge: 120000,
};

Geolocation.setRNConfiguration({
  // react-native-permissions makes the request.
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // Android's own provider also works without Google Play services.
  locationProvider: 'android',
});

export const location = {
  /** Resolves with `{ lat, lng }`. Rejects on a timeout, or when location services are off. */
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        error => reject(new Error(error.message)),
        POSITION_OPTIONS,
      );
    }),
};
