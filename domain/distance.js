const EARTH_RADIUS_KM = 6371;
const FAR_FROM_PINCODE_KM = 25;

export const DELIVERY_RADIUS_KM = { min: 1, max: 100, initial: 15 };

const radians = degrees => (degrees * Math.PI) / 180;

export function distanceKm(from, to) {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** To 100 m, as distances are shown. Range is always decided on the exact figure. */
export const shownDistanceKm = (from, to) => Math.round(distanceKm(from, to) * 10) / 10;

export const deliversTo = (wholesaler, salon) =>
  distanceKm(wholesaler, salon) <= wholesaler.deliveryRadiusKm;

export const isFarFromPincode = (pin, centroid) => distanceKm(pin, centroid) > FAR_FROM_PINCODE_KM;
