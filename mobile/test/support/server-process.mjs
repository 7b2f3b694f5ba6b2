// Jest cannot load the server's ES modules, so its test support runs here and answers by message.
import { act, openMarket } from '../../../backend/test/support/market.js';
import { startTestServer } from '../../../backend/test/support/server.js';

const server = await startTestServer();
const market = await openMarket(server);

const brand = await market.member('brand', { name: 'Kesh Craft', email: 'brand@example.com' });
const wholesaler = await market.member('wholesaler', {
  name: 'Hill Road Traders',
  email: 'wholesaler@example.com',
});
const salon = await market.member('salon', { name: 'Mirror Salon', email: 'salon@example.com' });
const offer = await market.offer(
  wholesaler,
  await market.product(brand, { name: 'Argan Shampoo' }),
);
await market.order(salon, [[offer, 2]]);

const CALLS = {
  ...server,
  async lastCodeFor(email) {
    await (await server.database()).collection('tallies').deleteMany({});
    return server.output().split(`Sign-in code for ${email}: `).at(-1).slice(0, 6);
  },
  async endAllSignIns(email) {
    const database = await server.database();
    const { _id: userId } = await database.collection('users').findOne({ email });
    await database.collection('sessions').deleteMany({ userId });
  },
  async approveWaitingBusiness() {
    const [business] = (await market.admin.get('/businesses?regStatus=pending')).items;
    return act(market.admin, '/businesses', business, 'approve');
  },
  async placeOrderUnannounced() {
    const orders = (await server.database()).collection('orders');
    const { _id, ...order } = await orders.findOne();
    await orders.insertOne({ ...order, number: '101-0777' });
    return _id;
  },
};

process.on('message', async ([name, ...args]) =>
  process.send({ result: await CALLS[name](...args) }),
);
process.on('disconnect', () => server.stop());
process.send({ result: server.url });
