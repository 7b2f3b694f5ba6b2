import { after, afterEach, test } from 'node:test';
import { ADMIN_EMAIL } from '../backend/test/support/market.js';
import { button, DESK, dialog, openTab, press, see, startApp } from './support/app.js';
import { attachLicence, fill, signIn, startApplication } from './support/joining.js';

const app = await startApp();
afterEach(app.closePages);
after(app.stop);

async function pressAndConfirm(page, name) {
  await press(page, name);
  await press(dialog(page), name);
  await dialog(page).waitFor({ state: 'detached' });
}

const openCard = (page, name) => button(page, new RegExp(name)).first().click();

test('four people go from an empty server to a received order, by the screens alone', async () => {
  const admin = await app.visit('', { viewport: DESK });
  await signIn(app.server, admin, ADMIN_EMAIL);
  await openTab(admin, 'Categories');
  await button(admin, 'Add category').first().click();
  await fill(dialog(admin), { Name: 'Hair colour' });
  await press(dialog(admin), 'Add');
  await see(admin, 'No products');

  async function join(role, name) {
    const page = await app.visit();
    await signIn(app.server, page, `${role.toLowerCase()}@example.com`);
    await startApplication(page, role, name);
    await attachLicence(page);
    await press(page, 'Submit');
    await see(page, 'Pending');

    await openTab(admin, 'Home');
    await openCard(admin, '^Registrations');
    await openCard(admin, name);
    await pressAndConfirm(admin, 'Approve');
    await page.getByRole('tab', { name: 'Profile' }).waitFor();
    return page;
  }
  const brand = await join('Brand', 'Kesh Craft');
  const wholesaler = await join('Wholesaler', 'Hill Road Traders');
  const salon = await join('Salon', 'Mirror Salon');

  await button(brand, 'Add product').first().click();
  await fill(brand, {
    Name: 'Crème Colour 4.25',
    'Size or unit': '60 g',
    SKU: 'KC-425',
    MRP: '500',
  });
  await press(brand, /^Category/);
  await dialog(brand).getByRole('radio', { name: 'Hair colour' }).click();
  await press(brand, 'Submit');
  await see(brand, 'Submitted for review.');

  await openTab(admin, 'Home');
  await openCard(admin, '^Products');
  await openCard(admin, 'Crème Colour 4.25');
  await press(admin, 'Approve');
  await see(admin, /^Approved: /);

  await openTab(wholesaler, 'Catalogue');
  await openCard(wholesaler, 'Add to my offers');
  await fill(wholesaler, { Discount: '12.5', Stock: '10' });
  await see(wholesaler, '₹437.50');
  await press(wholesaler, 'Save offer');
  await see(wholesaler, 'Offer saved');

  await press(salon, 'Refresh');
  await openCard(salon, 'Crème Colour 4.25');
  await press(salon, /^Add/);
  await press(salon, /^One more/);
  await press(salon, /View cart/);
  await press(salon, 'Place order');
  await see(salon, 'Order 101-0001 placed');

  await openTab(wholesaler, 'Orders');
  await openCard(wholesaler, 'Mirror Salon');
  await see(wholesaler, '₹875.00');
  await press(wholesaler, 'Accept');
  await pressAndConfirm(wholesaler, 'Dispatch');
  await pressAndConfirm(wholesaler, 'Mark delivered');

  await pressAndConfirm(salon, 'Confirm received');
  await see(wholesaler, 'Received', { exact: true });
  await press(wholesaler, 'Back');
  await openTab(wholesaler, 'Inventory');
  await see(wholesaler, '8 in stock');
});
