import { randomUUID } from 'node:crypto';
import { fileForm } from './client.js';
import { act, openMarket, PDF } from './market.js';

export const ROLES = ['brand', 'wholesaler', 'salon'];
export const REASON = 'A reason of some length';

/** One user of every standing in `users`, and makers of records that the first three own. */
export async function gatherCast(server) {
  const market = await openMarket(server);
  const { admin, stranger } = market;
  const users = { stranger, admin, newcomer: await market.signIn() };
  for (const role of ROLES) {
    users[role] = await market.member(role);
    users[`other ${role}`] = await market.member(role);
    users[`pending ${role}`] = await market.applicant(role);
    const suspended = (users[`suspended ${role}`] = await market.member(role));
    await admin.post(`/users/${suspended.user.id}/suspend`, { reason: REASON });
  }

  const { brand, wholesaler, salon } = users;
  const product = () => market.product(brand);
  const offer = async () => market.offer(wholesaler, await product());
  const liveOffer = await offer();

  /** A new order, taken through these actions by its wholesaler. */
  async function order(...actions) {
    let placed = await market.order(salon, [[liveOffer, 1]]);
    for (const action of actions) placed = await act(wholesaler, '/orders', placed, action);
    return placed;
  }

  async function credentials() {
    const email = `${randomUUID()}@example.com`;
    return {
      email,
      code: await server.codeFrom(email, () => stranger.post('/auth/code', { email })),
    };
  }

  await wholesaler.post(`/offers/${liveOffer.id}/stock`, { delta: 10_000 });
  return {
    ...users,
    users,
    market,
    liveOffer,
    product,
    offer,
    order,
    credentials,
    draft: () => market.draft(brand),
    submitted: async () => act(brand, '/products', await market.draft(brand), 'submit'),
    business: async user => (await user.get('/me')).business,
    document: async user => (await user.post('/files', fileForm(PDF, { purpose: 'document' }))).key,
  };
}
