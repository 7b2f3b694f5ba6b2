import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { act, openMarket } from './support/market.js';
import { eventually, startTestServer } from './support/server.js';

const server = await startTestServer();
after(() => server.stop());
const market = await openMarket(server);

test('a product goes from a brand, through a wholesaler, to a salon that receives it', async () => {
  const brand = await market.member('brand', { name: 'Kesh Craft' });
  const wholesaler = await market.member('wholesaler');
  const salon = await market.member('salon');
  const product = await market.product(brand, { name: 'Crème Colour 4.25', mrpPaise: 19_900 });
  assert.equal((await wholesaler.get('/products?q=creme 4.25')).items[0].id, product.id);

  const offer = await market.offer(wholesaler, product, { discountPct: 18.5, stock: 10 });
  const [row] = (await salon.get('/browse?q=kesh')).items;
  assert.deepEqual([row.id, row.lowestPricePaise, row.offerCount], [product.id, 16_219, 1]);
  const [seen] = (await salon.get(`/products/${product.id}/offers`)).items;

  const socket = await salon.connect();
  await socket.emitWithAck('cart:watch', [offer.id]);
  let order = await market.order(salon, [[seen, 8]]);
  for (const action of ['accept', 'dispatch', 'deliver']) {
    order = await act(wholesaler, '/orders', order, action);
  }
  order = await act(salon, '/orders', order, 'receive');

  assert.equal(order.totalPaise, 8 * 16_219);
  assert.deepEqual(
    order.history.map(entry => entry.status),
    ['placed', 'accepted', 'dispatched', 'delivered', 'received'],
  );
  assert.equal((await wholesaler.get('/offers')).items[0].stock, 2);
  await eventually(() =>
    socket.events.some(({ name, stock }) => name === 'offer:updated' && stock === 2),
  );
  await eventually(() => socket.events.some(({ status }) => status === 'received'));
  socket.close();
});
