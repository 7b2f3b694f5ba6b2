const OPTIONS = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 60_000 };
// The phone's library and the browser share these. Every other code means that there is no provider.
const FAILURE_OF_CODE = { 1: 'denied', 3: 'timeout' };

const toTheMetre = degrees => Number(degrees.toFixed(5));

export const positionFrom = geolocation =>
  new Promise(resolve =>
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ pin: { lat: toTheMetre(coords.latitude), lng: toTheMetre(coords.longitude) } }),
      ({ code }) => resolve({ failure: FAILURE_OF_CODE[code] ?? 'off' }),
      OPTIONS,
    ),
  );
