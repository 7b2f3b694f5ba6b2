import { defineModel, EXPIRES, Mixed, ObjectId } from './define.js';

/** An uploaded spreadsheet, from its preview until a day later. */
export const Import = defineModel(
  'Import',
  'imports',
  {
    ownerId: ObjectId,
    fileName: String,
    // The sheet's cells as gzipped JSON. Applying reads them again, against that moment's data.
    cells: Buffer,
    // `{ columns, categoryId, discountPct }`, as the owner chose them.
    choices: Mixed,
    // What each row was previewed as, so that applying never does what was not shown.
    previewed: Mixed,
    // Set once it has been applied.
    outcome: Mixed,
    expiresAt: Date,
  },
  [[{ ownerId: 1, expiresAt: -1 }], EXPIRES],
);

/** The product that a wholesaler picked for a row of their own spreadsheet. */
export const ImportMatch = defineModel(
  'ImportMatch',
  'import_matches',
  { ownerId: ObjectId, rowKey: String, productId: ObjectId },
  [[{ ownerId: 1, rowKey: 1 }, { unique: true }]],
);
