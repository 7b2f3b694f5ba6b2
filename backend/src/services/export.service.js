import { withRevision } from '#domain/changes.js';
import { isOfferActive } from '#domain/offers.js';
import { lineTotalPaise } from '#domain/orders.js';
import { INDIA_OFFSET_MS, indianDayBounds } from '#domain/sales.js';
import { byId } from '../lib/database.js';
import { invalid } from '../lib/errors.js';
import { writeSpreadsheet } from '../lib/spreadsheets/index.js';
import { DAY_MS } from '../lib/time.js';
import { inTransaction } from '../lib/transaction.js';
import { Offer } from '../models/offer.model.js';
import { Order } from '../models/order.model.js';
import { Product } from '../models/product.model.js';
import { listingsByName, refreshMarket } from '../repositories/market.repository.js';
import { leafCategories } from './category.service.js';
import { reservedStock } from './inventory.service.js';

const MAX_EXPORTED_LINES = 50_000;
const EXCEL_DAY_OF_1970 = 25_569;

const column = (header, width, cellOf, format) => ({ header, width, cellOf, format });
const text = (header, width, field) => column(header, width, record => record[field]);
const count = (header, field) => column(header, 12, record => record[field]);
const rupees = (header, paiseOf) =>
  column(header, 13, record => paiseOf(record) && paiseOf(record) / 100, '#,##0.00');

const SKU = text('SKU', 16, 'sku');
const NAME = text('Name', 48, 'name');
const SIZE = text('Size', 14, 'unit');
const BRAND = text('Brand', 22, 'brandName');
const MRP = rupees('MRP', record => record.mrpPaise);
const DISCOUNT = column('Discount %', 12, record => record.discountPct, '0.0"%"');
const PRODUCT_ID = column('SalonSetu ID', 26, record => String(record.productId));

async function productsSheet({ business }) {
  const products = await Product.find({ brandId: business._id }, '-searchWords')
    .sort({ sortName: 1, _id: 1 })
    .lean();
  const categories = byId(await leafCategories(), 'id');
  const category = column('Category', 26, p => categories.get(String(p.categoryId))?.path);
  return {
    name: 'Products',
    columns: [SKU, NAME, SIZE, category, MRP, text('Description', 60, 'description'), PRODUCT_ID],
    // With its waiting revision, which importing the approved values would undo.
    records: products.map(product => ({ ...withRevision(product), productId: product._id })),
  };
}

async function offersSheet({ business: { _id: wholesalerId } }) {
  // One snapshot, so that an order accepted meanwhile is counted exactly once.
  const { offers, reservedOf } = await inTransaction(async () => ({
    offers: byId(await Offer.find({ wholesalerId }).lean(), 'productId'),
    reservedOf: await reservedStock(wholesalerId),
  }));
  await refreshMarket();
  return {
    name: 'Offers',
    columns: [
      ...[SKU, BRAND, NAME, SIZE, MRP, DISCOUNT],
      column('Stock on hand', 15, offer => offer.stock + reservedOf(offer)),
      count('Minimum order', 'minQty'),
      column('Active', 9, offer => (isOfferActive(offer, offer.listing) ? 'Yes' : 'No')),
      PRODUCT_ID,
    ],
    records: listingsByName()
      .filter(listing => offers.has(listing.id))
      .map(listing => ({ ...listing, ...offers.get(listing.id), listing })),
  };
}

const excelTime = date => (date.getTime() + INDIA_OFFSET_MS) / DAY_MS + EXCEL_DAY_OF_1970;

async function ordersSheet({ role, business }, { from = '1970-01-01', to = '9999-01-01' }) {
  const [other, title] = role === 'salon' ? ['wholesaler', 'Wholesaler'] : ['salon', 'Salon'];
  const createdAt = { $gte: indianDayBounds(from).start, $lt: indianDayBounds(to).end };
  const orders = Order.find({ [`${role}Id`]: business._id, createdAt })
    .select(`number createdAt status lines ${other}.name ${other}.taxId`)
    .sort({ createdAt: 1, _id: 1 })
    .lean();
  const records = [];
  for await (const order of orders.cursor({ batchSize: 500 })) {
    records.push(...order.lines.map(line => ({ ...line, order })));
    if (records.length > MAX_EXPORTED_LINES) {
      const limit = MAX_EXPORTED_LINES.toLocaleString('en-IN');
      throw invalid({ from: `These days have over ${limit} order lines. Choose fewer days.` });
    }
  }
  return {
    name: 'Order lines',
    columns: [
      column('Order', 14, ({ order }) => order.number),
      column('Placed (IST)', 18, ({ order }) => excelTime(order.createdAt), 'dd-mm-yyyy hh:mm'),
      column('Status', 12, ({ order }) => order.status),
      column(title, 28, ({ order }) => order[other].name),
      column(`${title} tax ID`, 19, ({ order }) => order[other].taxId),
      ...[SKU, BRAND, NAME, SIZE, count('Quantity', 'qty'), MRP, DISCOUNT],
      rupees('Unit price', line => line.unitPricePaise),
      rupees('Line total', lineTotalPaise),
    ],
    records,
  };
}

const SHEETS = { products: productsSheet, offers: offersSheet, orders: ordersSheet };

export async function exportWorkbook(actor, kind, range) {
  const { name, columns, records } = await SHEETS[kind](actor, range);
  return writeSpreadsheet({
    name,
    columns: columns.map(({ cellOf, ...layout }) => layout),
    rows: records.map(record => columns.map(({ cellOf }) => cellOf(record))),
  });
}
