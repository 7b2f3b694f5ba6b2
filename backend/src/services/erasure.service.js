import { DELETED_BUSINESS_NAME } from '#domain/businesses.js';
import { removeBytes } from '../lib/file-store.js';
import { digest } from '../lib/signing.js';
import { AuditEntry } from '../models/audit-entry.model.js';
import { Business } from '../models/business.model.js';
import { Import, ImportMatch } from '../models/import.model.js';
import { Listing } from '../models/listing.model.js';
import { QueuedMail } from '../models/mail.model.js';
import { Offer } from '../models/offer.model.js';
import { Order } from '../models/order.model.js';
import { Product } from '../models/product.model.js';
import { SignInCode } from '../models/session.model.js';
import { Upload } from '../models/upload.model.js';
import { User } from '../models/user.model.js';
import { ordersOfUser } from '../repositories/user.repository.js';
import { recountCategories } from './category.service.js';
import { hideListings, updateListings } from './listing.service.js';
import { orderSearchWords } from './order.service.js';
import { announceQueuesOnCommit } from './queue.service.js';
import { endSessions } from './session.service.js';
import { setStanding } from './suspension.service.js';

const ORDERS_PER_WRITE = 1000;

// What stays is named, so that a field added to these models later is erased too.
const KEPT_OF_USER = ['_id', 'role', 'businessId', 'status', 'createdAt'];
const KEPT_OF_BUSINESS = [
  ...['_id', 'ownerId', 'type', 'regStatus', 'suspended'],
  ...['orderPrefix', 'orderCount', 'marketRevision', 'version', 'createdAt'],
];

/** The update that sets `values` and removes every other field but those `kept`. */
function keepingOnly(Model, kept, values) {
  const erased = Object.keys(Model.schema.paths).filter(
    field => !kept.includes(field) && !(field in values),
  );
  return { ...values, $unset: Object.fromEntries(erased.map(field => [field, 1])) };
}

async function eraseCatalogue(brandId) {
  recountCategories(await Product.find({ brandId }, 'categoryIds').lean(), []);
  await Product.deleteMany({ brandId });
  // Listings stay, hidden, because wholesalers still hold stock of them.
  await hideListings({ brandId }, 'brand_deleted');
  await updateListings(
    { brandId },
    { brandName: DELETED_BUSINESS_NAME, description: '', images: [] },
  );
}

/** Leaves a user and business that name nobody and can do nothing. Call it in a transaction. */
export async function eraseAccount(user) {
  await User.updateOne({ _id: user._id }, keepingOnly(User, KEPT_OF_USER, { deleted: true }));
  const anonymous = keepingOnly(Business, KEPT_OF_BUSINESS, {
    name: DELETED_BUSINESS_NAME,
    documents: [],
    rejections: [],
    deleted: true,
    updatedAt: new Date(),
  });
  await setStanding(user, { ...anonymous, $inc: { version: 1 } });
  if (user.role === 'brand') await eraseCatalogue(user.businessId);
  await SignInCode.deleteOne({ _id: digest(user.email) });
  await endSessions({ userId: user._id });
  announceQueuesOnCommit();
}

const eraseAuditDetails = filter =>
  AuditEntry.updateMany(filter, { $unset: { 'detail.reason': 1, 'detail.name': 1 } });

async function eraseFromOrderIndexes(orders) {
  await Order.bulkWrite(
    orders.map(order => ({
      updateOne: {
        // If the other party has been erased since the read, its own pass writes the words.
        filter: {
          _id: order._id,
          'salon.name': order.salon.name,
          'wholesaler.name': order.wholesaler.name,
        },
        update: { searchWords: orderSearchWords(order) },
      },
    })),
  );
  await eraseAuditDetails({ targetId: { $in: orders.map(order => order._id) } });
}

async function eraseFromOwnOrders(user) {
  const theirs = ordersOfUser(user);
  // What either party or an admin wrote on an order may name this one.
  await Order.updateMany(theirs, {
    [user.role]: { name: DELETED_BUSINESS_NAME },
    ...{ note: null, reason: null, editRequest: null },
    ...{ problems: [], problemAt: null, attentionAt: null },
    $inc: { version: 1 },
  });
  await Order.find(theirs, 'number salon wholesaler')
    .lean()
    .cursor()
    .eachAsync(eraseFromOrderIndexes, { batchSize: ORDERS_PER_WRITE });
}

async function eraseFromOrderLines(brandId) {
  const productId = { $in: await Listing.distinct('_id', { brandId }) };
  const sellers = { $in: await Offer.distinct('wholesalerId', { productId }) };
  // Waits for any order that these wholesalers are taking at this moment.
  await Business.updateMany({ _id: sellers }, { $inc: { lock: 1 } });
  await Order.updateMany(
    { wholesalerId: sellers, 'lines.productId': productId },
    {
      'lines.$[theirs].brandName': DELETED_BUSINESS_NAME,
      'lines.$[theirs].image': null,
      $inc: { version: 1 },
    },
    { arrayFilters: [{ 'theirs.productId': productId }] },
  );
}

/** Erases an already erased account from all other records. It can be run again. */
export async function eraseTraces(user) {
  const { _id: ownerId, role, businessId } = user;
  const aboutThem = businessId ? [{ aboutIds: businessId }] : [];
  await QueuedMail.deleteMany({ $or: [{ userId: ownerId }, ...aboutThem] });
  await Import.deleteMany({ ownerId });
  await ImportMatch.deleteMany({ ownerId });

  if (ordersOfUser(user)) await eraseFromOwnOrders(user);
  if (role === 'brand') await eraseFromOrderLines(businessId);
  if (role === 'wholesaler') {
    await Offer.updateMany(
      { wholesalerId: businessId, active: true },
      { active: false, $inc: { version: 1 } },
    );
  }

  // Their products are gone by now, but the log still says which those were.
  const products = await AuditEntry.distinct('targetId', {
    actorId: String(ownerId),
    targetType: 'product',
  });
  await eraseAuditDetails({ targetId: { $in: [ownerId, businessId, ...products] } });

  for (const key of await Upload.distinct('_id', { ownerId })) await removeBytes(key);
  await Upload.deleteMany({ ownerId });
}
