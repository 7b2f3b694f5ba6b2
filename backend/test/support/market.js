import { randomUUID } from 'node:crypto';
import { apiClient, fileForm } from './client.js';

export const ADMIN_EMAIL = 'admin@example.com';
export const BANDRA = { lat: 19.0596, lng: 72.8295 };

export const PDF = Buffer.from(
  '%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj\n' +
    '2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj\n' +
    '3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 200]>>endobj\n' +
    'trailer<</Root 1 0 R>>\n%%EOF\n',
);

export const kmNorthOf = ({ lat, lng }, km) => ({ lat: lat + (km / 6371) * (180 / Math.PI), lng });

let serial = 0;
const next = () => ++serial;

/** Valid details for a new business, apart from its documents. */
export const businessDetails = (type, details) => ({
  type,
  name: `${type[0].toUpperCase()}${type.slice(1)} ${next()}`,
  contactName: 'Front Desk',
  phone: `98${String(next()).padStart(8, '0')}`,
  taxId: `27AAPFU${String(next() % 10_000).padStart(4, '0')}F1ZV`,
  address: '12 Hill Road, Bandra West, Mumbai',
  pincode: '400050',
  ...BANDRA,
  ...details,
});

/** Posts an action with the record's version: `act(admin, '/products', product, 'approve')`. */
export const act = (user, collection, record, action, body) =>
  user.post(`${collection}/${record.id}/${action}`, { version: record.version, ...body });

/** Builds members, products and orders on a test server, through its API alone. */
export async function openMarket(server) {
  const stranger = apiClient(server);

  async function signIn(email = `member${next()}@example.com`) {
    const code = await server.codeFrom(email, () => stranger.post('/auth/code', { email }));
    const { token, refreshToken } = await stranger.post('/auth/login', { email, code });
    const client = apiClient(server, token);
    return { ...client, email, refreshToken, user: (await client.get('/me')).user };
  }

  const admin = await signIn(ADMIN_EMAIL);
  let defaultCategory;

  /** A signed-in user whose `business` is pending. */
  async function applicant(type, { email, ...details } = {}) {
    const user = await signIn(email);
    const { key } = await user.post('/files', fileForm(PDF, { purpose: 'document' }));
    const business = await user.post('/businesses', {
      documents: [key],
      ...businessDetails(type, details),
    });
    return { ...user, business };
  }

  /** A signed-in user whose `business` is approved. */
  async function member(type, details) {
    const user = await applicant(type, details);
    return { ...user, business: await act(admin, '/businesses', user.business, 'approve') };
  }

  const category = (name = `Category ${next()}`, parentId) =>
    admin.post('/categories', { name, parentId });

  /** A draft that is ready to submit, at an MRP of ₹500. */
  const draft = async (brand, fields = {}) =>
    brand.post('/products', {
      name: `Shampoo ${next()}`,
      unit: '250 ml',
      sku: `SKU-${next()}`,
      mrpPaise: 50_000,
      categoryId: fields.categoryId ?? (await (defaultCategory ??= category('Hair care'))).id,
      ...fields,
    });

  /** An approved product. */
  async function product(brand, fields) {
    const pending = await act(brand, '/products', await draft(brand, fields), 'submit');
    return act(admin, '/products', pending, 'approve');
  }

  const offer = (wholesaler, { id: productId }, terms) =>
    wholesaler.post('/offers', { productId, discountPct: 10, stock: 100, ...terms });

  /** Places `[[offer, qty], …]` with the wholesaler of the first offer. */
  const order = (salon, lines, { key = randomUUID(), ...body } = {}) =>
    salon.post(
      '/orders',
      {
        wholesalerId: lines[0][0].wholesalerId,
        lines: lines.map(([{ id, unitPricePaise }, qty]) => ({ offerId: id, qty, unitPricePaise })),
        ...body,
      },
      { 'idempotency-key': key },
    );

  return { stranger, admin, signIn, applicant, member, category, draft, product, offer, order };
}
