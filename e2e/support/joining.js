import { PDF } from '../../backend/test/support/market.js';
import { button, chooseFile, field, press, see } from './app.js';

export const LICENCE = { name: 'licence.pdf', mimeType: 'application/pdf', buffer: PDF };

export async function fill(scope, values) {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
}

export async function signIn(server, page, email) {
  await field(page, 'Email').fill(email);
  await field(page, 'Code').fill(await server.codeFrom(email, () => press(page, 'Send code')));
  await press(page, 'Sign in');
}

/** From Choose Role to the location step, with its address typed. */
export async function startApplication(page, role, name, pincode = '400 050') {
  await press(page, new RegExp(`^${role}`));
  await fill(page, {
    'Business name': name,
    'Contact person': 'Meera Shah',
    Phone: '098765 43210',
    GSTIN: '27aapfu 0939f1zv',
  });
  await press(page, 'Continue');
  await fill(page, { Address: '12 Hill Road, Bandra West, Mumbai', Pincode: pincode });
}

export const attach = (page, file, scope = page) =>
  chooseFile(page, button(scope, 'Choose a file'), file);

/** From the location step to the last one. */
export async function attachLicence(page) {
  await press(page, 'Continue');
  await attach(page, LICENCE);
  await see(page, 'PDF uploaded');
  await press(page, 'Continue');
}
