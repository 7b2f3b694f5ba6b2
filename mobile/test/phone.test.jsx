import path from 'node:path';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import Geolocation from 'react-native-geolocation-service';
import { launchCamera } from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import { eraseSession } from '../src/auth/session';
import { textStorage } from '../src/storage/store';
import { fill, openApp, openTab, press, see, signIn } from './support/app';
import { startServer } from './support/server';

const PHOTO = path.resolve(
  __dirname,
  '../ios/SalonSetu/Images.xcassets/AppIcon.appiconset/icon.png',
);

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  NetInfo.setConnected(true);
  await eraseSession();
});

async function openAs(email) {
  openApp(server);
  await signIn(server, email);
}

// A phone, unlike a browser, throws on text outside <Text>, so every tab is drawn here once.
test.each([
  ['brand', { Products: 'Argan Shampoo', Profile: 'Kesh Craft' }],
  [
    'wholesaler',
    {
      Orders: /Mirror Salon/,
      Catalogue: 'In my offers',
      Inventory: '100 in stock',
      Sales: /No sales/,
      Profile: 'Hill Road Traders',
    },
  ],
  [
    'salon',
    {
      Browse: '₹450.00',
      Carts: 'Your carts are empty',
      Orders: /101-0001/,
      Supply: 'On its way',
      Profile: 'Mirror Salon',
    },
  ],
  [
    'admin',
    {
      Home: 'Registrations',
      Categories: 'Hair care',
      Users: 'Kesh Craft',
      Profile: /admin@example.com/,
    },
  ],
])('every tab of a %s shows what the server holds', async (role, tabs) => {
  await openAs(`${role}@example.com`);
  for (const [tab, content] of Object.entries(tabs)) {
    await openTab(new RegExp(`^${tab}`));
    await see(content);
  }
});

test('a salon registers with GPS and the camera, and approval opens Browse by itself', async () => {
  Geolocation.requestAuthorization.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(found =>
    found({ coords: { latitude: 19.061, longitude: 72.831 } }),
  );
  launchCamera.mockResolvedValue({
    assets: [
      { uri: `file://${PHOTO}`, fileName: 'licence.png', type: 'image/png', fileSize: 30_000 },
    ],
  });

  await openAs('newcomer@example.com');
  await press(/^Salon/);
  await fill({
    'Business name': 'Corner Salon',
    'Contact person': 'Front Desk',
    Phone: '98765 43210',
    GSTIN: '27AAPFU0939F1ZV',
  });
  await press('Continue');
  await fill({ Address: '4 Pali Naka', Pincode: '400050' });
  await press('Use my location');
  await see(/19\.061/);
  await press('Continue');
  await press('Take a photo');
  await see(/uploaded/);
  await press('Continue');
  await press('Submit');
  await see('Pending');

  const business = await server.call('approveWaitingBusiness');
  expect([business.lat, business.documents.length]).toEqual([19.061, 1]);
  await see('Argan Shampoo');
});

test('tokens are kept in the keystore, and an ended sign-in removes them', async () => {
  await openAs('brand@example.com');
  await see('Argan Shampoo');
  const { refreshToken } = JSON.parse((await Keychain.getGenericPassword()).password);
  expect(refreshToken).toHaveLength(43);
  await waitFor(() => expect(textStorage.getItem('cache')).toContain('Argan Shampoo'));
  const stored = ['owner', 'signed-in', 'cache'].map(textStorage.getItem);
  expect(stored.join()).not.toContain(refreshToken);

  await server.call('endAllSignIns', 'brand@example.com');
  await waitFor(async () => {
    await server.call('emit', 'account:updated', {});
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
  expect(await Keychain.getGenericPassword()).toBe(false);
});

test('after a restart without a network, orders show under the Offline banner', async () => {
  await openAs('wholesaler@example.com');
  await waitFor(() => expect(textStorage.getItem('cache')).toContain('Mirror Salon'));
  await act(() => NetInfo.setConnected(false));
  screen.unmount();

  openApp(server);
  await see('Offline');
  await press(/Mirror Salon/);
  expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('an order event makes the list fetch again', async () => {
  await openAs('wholesaler@example.com');
  await see(/101-0001/);
  await server.call('placeOrderUnannounced');
  await waitFor(
    async () => {
      await server.call('emit', 'order:updated', { status: 'placed' });
      expect(screen.getByText(/101-0777/)).toBeOnTheScreen();
    },
    { interval: 500 },
  );
});
