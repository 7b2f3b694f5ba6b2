import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { deliversTo, distanceKm, isFarFromPincode, shownDistanceKm } from '../distance.js';

const KM_PER_DEGREE = (6371 * Math.PI) / 180;
const PUNE = { lat: 18.5204, lng: 73.8567 };
const northOfPune = km => ({ ...PUNE, lat: PUNE.lat + km / KM_PER_DEGREE });

const degrees = max => fc.double({ min: -max, max, noNaN: true });
const places = fc.record({ lat: degrees(90), lng: degrees(180) });

/** The same distance by another road: the angle between two vectors. */
function byVectors(...ends) {
  const [a, b] = ends.map(place => {
    const [lat, lng] = [place.lat, place.lng].map(angle => (angle * Math.PI) / 180);
    return [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  });
  const length = sign => Math.hypot(...a.map((part, axis) => part + sign * b[axis]));
  return 2 * 6371 * Math.atan2(length(-1), length(1));
}

test('any distance is within a metre of the great circle, and the same both ways', () => {
  const holds = (a, b) =>
    Math.abs(distanceKm(a, b) - byVectors(a, b)) < 0.001 &&
    Math.abs(distanceKm(a, b) - distanceKm(b, a)) < 0.001;
  fc.assert(fc.property(places, places, holds), { seed: 4, numRuns: 5000 });
  assert.equal(distanceKm(PUNE, PUNE), 0);
});

test('a salon exactly on the radius is in range', () => {
  const salon = northOfPune(15);
  assert.ok(deliversTo({ ...PUNE, deliveryRadiusKm: distanceKm(PUNE, salon) }, salon));
});

test('a salon 10 m past the radius is out of range, though its distance shows as 15 km', () => {
  const wholesaler = { ...PUNE, deliveryRadiusKm: 15 };
  assert.equal(deliversTo(wholesaler, northOfPune(14.99)), true);
  assert.equal(deliversTo(wholesaler, northOfPune(15.01)), false);
  assert.equal(shownDistanceKm(wholesaler, northOfPune(15.01)), 15);
});

test('a pin is far from its pincode beyond 25 km', () => {
  assert.equal(isFarFromPincode(northOfPune(24.9), PUNE), false);
  assert.equal(isFarFromPincode(northOfPune(25.1), PUNE), true);
});
