import { fileForm } from '../../backend/test/support/client.js';
import { BANDRA, businessDetails, kmNorthOf } from '../../backend/test/support/market.js';
import { uploadImage } from '../../backend/test/support/pictures.js';
import { APPLICANTS, CATEGORIES, ORDER, PRODUCTS, SALON, WHOLESALERS } from './data.js';
import { packShot, specimenLicence } from './drawings.js';

async function listProducts(market) {
  const categories = {};
  for (const name of CATEGORIES) categories[name] = await market.category(name);
  const brands = {};
  const products = [];
  for (const product of PRODUCTS) {
    const { brandName, name, unit, mrpPaise, category } = product;
    const brand = (brands[brandName] ??= await market.member('brand', { name: brandName }));
    const images = [await uploadImage(brand, packShot(product))];
    const categoryId = categories[category].id;
    const sku = `${brandName.slice(0, 2).toUpperCase()}-${101 + products.length}`;
    products.push(await market.product(brand, { name, unit, sku, mrpPaise, categoryId, images }));
  }
  return products;
}

async function openWholesaler(market, products, { name, km, discounts }) {
  const wholesaler = await market.member('wholesaler', { name, ...kmNorthOf(BANDRA, km) });
  const offers = await Promise.all(
    discounts.map((discountPct, index) =>
      market.offer(wholesaler, products[index], { discountPct, stock: discountPct * 3 }),
    ),
  );
  return { ...wholesaler, offers };
}

async function apply(market, { type, ...details }) {
  const user = await market.signIn();
  const business = businessDetails(type, details);
  const licence = await specimenLicence(business).toBuffer();
  const { key } = await user.post('/files', fileForm(licence, { purpose: 'document' }));
  return user.post('/businesses', { ...business, documents: [key] });
}

/** Fills an empty market through its API, and gives what the pictures show. */
export async function fillMarket(market) {
  const products = await listProducts(market);
  const [wholesaler] = await Promise.all(
    WHOLESALERS.map(details => openWholesaler(market, products, details)),
  );
  const salon = await market.member('salon', SALON);
  const lines = ORDER.quantities.map((qty, index) => [wholesaler.offers[index], qty]);
  const order = await market.order(salon, lines, { note: ORDER.note });
  for (const applicant of APPLICANTS) await apply(market, applicant);
  return { products, wholesaler, salon, order };
}
