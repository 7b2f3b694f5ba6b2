import { DELETED_BUSINESS_NAME } from '#domain/businesses.js';
import { Business } from '../models/business.model.js';
import { AuditEntry } from '../models/audit-entry.model.js';
import { Category } from '../models/category.model.js';
import { Listing } from '../models/listing.model.js';
import { Offer } from '../models/offer.model.js';
import { Product } from '../models/product.model.js';
import { findPage } from './paging.js';
import { usersById } from './user.repository.js';

// Entries hold ids and names are looked up when reading, so that a deleted name shows nowhere.
// Each lookup below gives `[id, name]` pairs.

async function namesIn(Model, ids) {
  if (ids.length === 0) return [];
  const records = await Model.find({ _id: { $in: ids } }, 'name').lean();
  return records.map(({ _id, name }) => [String(_id), name]);
}

async function userNames(ids) {
  const users = await usersById(ids);
  return [...users].map(([id, { business, email }]) => [
    id,
    business?.name ?? email ?? DELETED_BUSINESS_NAME,
  ]);
}

async function offerNames(ids) {
  if (ids.length === 0) return [];
  const offers = await Offer.find({ _id: { $in: ids } }, 'productId').lean();
  const productIds = offers.map(offer => offer.productId);
  const names = new Map(await namesIn(Listing, productIds));
  return offers.map(({ _id, productId }) => [String(_id), names.get(String(productId))]);
}

async function namesFor(entries) {
  const targets = type =>
    entries.filter(entry => entry.targetType === type).map(entry => entry.targetId);
  const people = entries
    .flatMap(({ actorId, detail }) => [actorId, detail.userId])
    .filter(id => id && id !== 'system');
  const destinations = entries.flatMap(({ detail }) => detail.toCategoryId ?? []);
  const pairs = await Promise.all([
    userNames([...people, ...targets('user')]),
    namesIn(Business, targets('business')),
    namesIn(Category, [...targets('category'), ...destinations]),
    namesIn(Product, targets('product')),
    offerNames(targets('offer')),
  ]);
  return new Map(pairs.flat());
}

/** Newest first, each with its `actorName`, `targetName` and, for a move, `destinationName`. */
export async function auditPage({ actorId, action, targetId, ...paging }) {
  const filter = { actorId, action, targetId };
  const page = await findPage(AuditEntry, filter, { sort: { at: -1 }, ...paging });
  const names = await namesFor(page.items);
  const nameOf = id => names.get(String(id));
  const items = page.items.map(({ detail, ...entry }) => ({
    ...entry,
    detail,
    actorName: nameOf(entry.actorId),
    targetName: detail.number ?? detail.name ?? nameOf(detail.userId ?? entry.targetId),
    destinationName: nameOf(detail.toCategoryId),
  }));
  return { ...page, items };
}
