import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { DESK, field, PHONE, press, see, startApp } from '../../e2e/support/app.js';
import { ROOT } from '../setup.js';
import { APPLICANTS, ORDER, WHOLESALERS } from './data.js';
import { fillMarket } from './market.js';

const FOLDER = path.join(ROOT, 'docs/images');
const SCALE = 1.5;
const GAP = 36;
const BACKDROP = '#dfe3ea';

async function capture(page, lastToLoad) {
  await see(page, lastToLoad);
  await page.mouse.move(0, 0);
  // Pictures fade in after their rows, and nothing on the page says when they are done.
  await page.waitForTimeout(1500);
  return page.screenshot();
}

async function phoneScreens(app, { products, wholesaler, salon, order }) {
  const phone = { deviceScaleFactor: SCALE };
  const page = await app.visitAs(salon, 'browse', phone);
  const open = address => page.goto(`${app.server.url}/app/${address}`);
  const browse = await capture(page, products[0].name);
  await open(`browse/${products[0].id}`);
  const offers = await capture(page, WHOLESALERS[0].name);
  await open(`wholesalers/${wholesaler.business.id}`);
  for (const [index, qty] of ORDER.quantities.entries()) {
    await field(page, `Quantity: ${products[index].name}`).fill(String(qty));
  }
  await press(page, 'View cart');
  await field(page, 'Delivery note').fill(ORDER.note);
  await field(page, 'Delivery note').blur();
  const cart = await capture(page, 'Summary');
  const orderPage = await app.visitAs(wholesaler, `orders/${order.id}`, phone);
  return [browse, offers, cart, await capture(orderPage, ORDER.note)];
}

function sideBySide(screens) {
  const step = PHONE.width * SCALE + GAP;
  const size = { width: screens.length * step + GAP, height: PHONE.height * SCALE + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: BACKDROP } }).composite(
    screens.map((input, index) => ({ input, left: GAP + index * step, top: GAP })),
  );
}

async function registrationReview(app) {
  const [{ name, taxId }] = APPLICANTS;
  const page = await app.visitAs(app.market.admin, 'registrations', { viewport: DESK });
  await press(page, new RegExp(name));
  return sharp(await capture(page, taxId));
}

async function save(name, image) {
  const file = path.join(FOLDER, name);
  await image.png({ palette: true, dither: 0, effort: 10 }).toFile(file);
  console.log(`Wrote ${path.relative(ROOT, file)}`);
}

export async function takeScreenshots() {
  const app = await startApp();
  try {
    const scene = await fillMarket(app.market);
    await mkdir(FOLDER, { recursive: true });
    await save('overview.png', sideBySide(await phoneScreens(app, scene)));
    await save('admin.png', await registrationReview(app));
  } finally {
    await app.stop();
  }
}
