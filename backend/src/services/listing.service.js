import { pick } from '#domain/changes.js';
import { PRODUCT_FIELDS } from '#domain/products.js';
import { byId } from '../lib/database.js';
import { mrpChangeMail } from '../lib/mail-texts.js';
import { announceOffersOnCommit } from '../lib/realtime.js';
import { Business } from '../models/business.model.js';
import { Listing } from '../models/listing.model.js';
import { Offer } from '../models/offer.model.js';
import { Product } from '../models/product.model.js';
import { nextMarketRevision } from '../repositories/market.repository.js';
import { productIndexFields } from '../repositories/product.repository.js';
import { queueMail } from './mail.service.js';

// Every function here runs inside its caller's transaction.

/** Changes listings, and lets every process's copy and every open cart know. */
export async function updateListings(filter, update) {
  const marketRevision = await nextMarketRevision();
  const productIds = await Listing.distinct('_id', filter);
  await Listing.updateMany(filter, { ...update, marketRevision });
  announceOffersOnCommit(productIds);
}

/** Their offers turn off with them: see `isOfferActive`. */
export const hideListings = (filter, hiddenBecause) =>
  updateListings(filter, { visible: false, hiddenBecause, $inc: { run: 1 } });

async function tellWholesalersOfNewMrps(repriced) {
  if (repriced.length === 0) return;
  const listings = byId(repriced);
  const offered = await Offer.aggregate([
    { $match: { productId: { $in: repriced.map(listing => listing._id) } } },
    { $group: { _id: '$wholesalerId', productIds: { $push: { $toString: '$productId' } } } },
  ]);
  const theirs = { _id: { $in: offered.map(({ _id }) => _id) } };
  const wholesalers = byId(await Business.find(theirs, 'ownerId').lean());
  for (const { _id, productIds } of offered) {
    const mail = mrpChangeMail(productIds.map(id => listings.get(id)));
    queueMail(wholesalers.get(String(_id)).ownerId, mail);
  }
}

/** Puts just-approved products before buyers, unless their brand is suspended. */
export async function publishListings(products) {
  const marketRevision = await nextMarketRevision();
  const ids = products.map(product => product._id);
  const earlier = byId(await Listing.find({ _id: { $in: ids } }, 'mrpPaise run').lean());
  const brandIds = { $in: products.map(product => product.brandId) };
  const brands = byId(await Business.find({ _id: brandIds }, 'suspended').lean());

  const listings = products.map(product => {
    const { mrpPaise = product.mrpPaise, run = 0 } = earlier.get(String(product._id)) ?? {};
    const visible = !brands.get(String(product.brandId)).suspended;
    return {
      ...pick(product, ['_id', 'brandId', 'brandName', 'version', 'updatedAt', ...PRODUCT_FIELDS]),
      ...(mrpPaise !== product.mrpPaise && {
        previousMrpPaise: mrpPaise,
        mrpChangedAt: new Date(),
      }),
      ...(!visible && { hiddenBecause: 'brand_suspended' }),
      visible,
      run,
      marketRevision,
    };
  });
  await Listing.bulkWrite(
    listings.map(({ _id, ...update }) => ({
      updateOne: { filter: { _id }, update, upsert: true },
    })),
  );
  await tellWholesalersOfNewMrps(listings.filter(listing => listing.mrpChangedAt));
  announceOffersOnCommit(ids);
}

export async function renameBrand({ _id: brandId, name: brandName }) {
  const products = await Product.find({ brandId }, '-description').lean();
  await Product.bulkWrite(
    products.map(product => ({
      updateOne: {
        filter: { _id: product._id },
        update: { brandName, ...productIndexFields({ ...product, brandName }) },
      },
    })),
  );
  await updateListings({ brandId }, { brandName });
}
