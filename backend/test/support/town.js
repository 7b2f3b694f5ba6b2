import { BANDRA, kmNorthOf } from './market.js';

const KM_BETWEEN_TOWNS = 50;
let towns = 0;

/** A salon, and `wholesalers` by name at these distances, out of every other town's range. */
export async function newTown(market, kmByName) {
  const centre = kmNorthOf(BANDRA, KM_BETWEEN_TOWNS * ++towns);
  const joining = Object.entries(kmByName).map(async ([name, km]) => [
    name,
    await market.member('wholesaler', { name, ...kmNorthOf(centre, km) }),
  ]);
  const [salon, ...named] = await Promise.all([market.member('salon', centre), ...joining]);
  return { centre, salon, wholesalers: Object.fromEntries(named) };
}

export async function editOffer(wholesaler, { id }, changes) {
  const { version } = await wholesaler.get(`/offers/${id}`);
  return wholesaler.patch(`/offers/${id}`, { version, ...changes });
}

export async function setRadius(wholesaler, deliveryRadiusKm) {
  const { id, version } = (await wholesaler.get('/me')).business;
  return wholesaler.patch(`/businesses/${id}`, { version, deliveryRadiusKm });
}
