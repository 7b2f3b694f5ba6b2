import { IMPORT_KIND_OF_ROLE } from '#domain/imports.js';
import { newId } from '../lib/database.js';
import { found, invalid, Refusal } from '../lib/errors.js';
import { emitNow, rooms } from '../lib/realtime.js';
import { readSpreadsheet, unpackSheets } from '../lib/spreadsheets/index.js';
import { DAY_MS, fromNow } from '../lib/time.js';
import { inTransaction, inTransactionFor } from '../lib/transaction.js';
import { Import, ImportMatch } from '../models/import.model.js';
import { refreshMarket } from '../repositories/market.repository.js';
import { holdUser } from '../repositories/user.repository.js';
import { audit } from './audit.service.js';
import { findVisibleListing } from './catalogue.service.js';
import { leafCategories } from './category.service.js';
import { RowFault } from './imports/cells.js';
import { identityOf } from './imports/match-listings.js';
import { planOffers } from './imports/plan-offers.js';
import { planProducts } from './imports/plan-products.js';
import { countActions, rowAt } from './imports/rows.js';
import { saveOfferRows, saveProductRows } from './imports/save.js';
import { findTable } from './imports/table.js';
import { holdBrand } from './product.service.js';

const PREVIEWS_KEPT = 20;
const FAULTS_LISTED = 100;

const KINDS = {
  products: { plan: planProducts, save: saveProductRows },
  offers: { plan: planOffers, save: saveOfferRows },
};

const kindOf = actor => IMPORT_KIND_OF_ROLE[actor.role];

const findImport = async (actor, id, fields) =>
  found(await Import.findOne({ _id: id, ownerId: actor.id }, fields).lean(), 'import');

const tableOf = async (actor, cells, choices) =>
  findTable(kindOf(actor), await unpackSheets(cells), choices);

async function requireLeaf({ categoryId }) {
  if (categoryId && !(await leafCategories()).some(({ id }) => id === categoryId)) {
    throw invalid({ categoryId: 'Choose a category that has no subcategories.' });
  }
}

async function preview(actor, table, choices) {
  const kind = kindOf(actor);
  await refreshMarket();
  const rows = await KINDS[kind].plan(actor, table, choices);
  const previewed = rows.map(row => row.target ?? null);
  return { kind, table, choices, rows, previewed, counts: countActions(rows) };
}

export async function previewImport(actor, { fileName, bytes }, choices) {
  await requireLeaf(choices);
  const cells = await readSpreadsheet(bytes);
  const shown = await preview(actor, await tableOf(actor, cells, choices), choices);
  const [_id, ownerId, { previewed }] = [newId(), actor.id, shown];
  await inTransaction(async () => {
    await holdUser(actor.id);
    const oldest = await Import.find({ ownerId, outcome: null }, '_id')
      .sort({ expiresAt: -1 })
      .skip(PREVIEWS_KEPT - 1);
    if (oldest.length > 0) await Import.deleteMany({ _id: { $in: oldest } });
    const expiresAt = fromNow(DAY_MS);
    await Import.create({ _id, ownerId, fileName, cells, choices, previewed, expiresAt });
  });
  return { _id, fileName, ...shown };
}

async function rememberMatch(actor, table, { line, productId }) {
  const row = actor.role === 'wholesaler' && rowAt(table, line);
  if (!row) throw invalid({ match: 'This line is not an offer in the file.' });
  let match;
  try {
    match = { ownerId: actor.id, rowKey: identityOf(row).key() };
  } catch (fault) {
    throw fault instanceof RowFault ? invalid({ match: fault.message }) : fault;
  }
  if (!productId) return ImportMatch.deleteOne(match);
  await findVisibleListing(productId);
  await inTransaction(async () => {
    await holdUser(actor.id);
    await ImportMatch.updateOne(match, { productId }, { upsert: true });
  });
}

/** Previews a stored file again, with other columns or defaults, or a product picked for a row. */
export async function revisePreview(actor, id, { match, ...changes }) {
  const stored = await findImport(actor, id, '-previewed');
  if (stored.outcome)
    throw new Refusal('invalid_transition', 'This file has been applied already.');
  await requireLeaf(changes);
  // Another sheet has other columns.
  const earlier = changes.sheet ? {} : stored.choices.columns;
  const choices = { ...stored.choices, ...changes, columns: { ...earlier, ...changes.columns } };
  const table = await tableOf(actor, stored.cells.buffer, choices);
  if (match) await rememberMatch(actor, table, match);
  const shown = await preview(actor, table, choices);
  await Import.updateOne({ _id: id, outcome: null }, { choices, previewed: shown.previewed });
  return { _id: stored._id, fileName: stored.fileName, ...shown };
}

/** A row may only do today what its preview showed: never to another product, nor if it was faulty. */
function heldToPreview(row, previewed) {
  const isAsShown = previewed === '' || previewed === row.target;
  if (row.action === 'error' || isAsShown) return row;
  const message = 'This row reads differently since the preview. Preview the file again.';
  return { line: row.line, action: 'error', message };
}

function refuseFaults(faults) {
  const rows = faults.length === 1 ? '1 row has a fault' : `${faults.length} rows have faults`;
  throw new Refusal('invalid', `${rows}, so nothing was changed. Fix the file, or skip them.`, {
    details: faults.slice(0, FAULTS_LISTED).map(({ line, message }) => ({ line, message })),
  });
}

/** All rows or none. Applying again only repeats the first answer. */
export async function applyImport(actor, id, { skipErrors, submit }) {
  const kind = kindOf(actor);
  const onProgress = (done, total) =>
    emitNow(rooms.user(actor.id), 'import:progress', { id, done, total });

  return inTransactionFor(actor.business._id, async () => {
    const stored = await findImport(actor, id);
    if (stored.outcome) return stored.outcome;
    // Not a wholesaler, whose salons could then place no orders until this commits.
    const business = actor.role === 'brand' ? await holdBrand(actor) : actor.business;
    await refreshMarket();
    const table = await tableOf(actor, stored.cells.buffer, stored.choices);
    const today = await KINDS[kind].plan({ ...actor, business }, table, stored.choices);
    const rows = today.map((row, index) => heldToPreview(row, stored.previewed[index]));
    const faults = rows.filter(row => row.action === 'error');
    if (faults.length > 0 && !skipErrors) refuseFaults(faults);

    const sound = rows.filter(row => row.action !== 'error');
    const saved = await KINDS[kind].save(actor, sound, { importId: id, submit, onProgress });
    const outcome = { counts: countActions(rows), ...saved };
    await Import.updateOne({ _id: id }, { outcome, $unset: { cells: 1, previewed: 1 } });
    audit(actor, 'import.apply', stored._id, { kind, ...outcome.counts, ...saved });
    return outcome;
  });
}
