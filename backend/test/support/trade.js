import { act } from './market.js';

/** A new wholesaler and salon, with one offer for each of `terms`, on `products` in turn. */
export async function openTrade(market, products, terms = [{}], details = {}) {
  const [wholesaler, salon] = await Promise.all(
    ['wholesaler', 'salon'].map(type => market.member(type, details[type])),
  );
  const offers = await Promise.all(
    terms.map((term, index) => market.offer(wholesaler, products[index], term)),
  );

  /** Places `qty` of the first offer, and takes the order through the wholesaler's `actions`. */
  async function place(qty, ...actions) {
    let order = await market.order(salon, [[offers[0], qty]]);
    for (const action of actions) order = await act(wholesaler, '/orders', order, action);
    return order;
  }

  const stocks = () =>
    Promise.all(offers.map(async ({ id }) => (await wholesaler.get(`/offers/${id}`)).stock));

  async function changeOffer(index, values) {
    const { id, version } = await wholesaler.get(`/offers/${offers[index].id}`);
    return wholesaler.patch(`/offers/${id}`, { version, ...values });
  }

  return { wholesaler, salon, offers, place, stocks, changeOffer };
}

export const actOnOrder = (user, order, action, body) => act(user, '/orders', order, action, body);

/** An order's audit entries, oldest first. */
export const auditOf = async (admin, order) =>
  (await admin.get(`/audit-entries?targetId=${order.id}&limit=100`)).items.reverse();
