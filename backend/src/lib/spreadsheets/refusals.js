import { MAX_IMPORT_ROWS } from '#domain/imports.js';
import { Refusal } from '../errors.js';

/** Reading stops here. Titles and totals come on top of the items, which are counted later. */
export const MAX_SHEET_ROWS = 2 * MAX_IMPORT_ROWS;

export const fileRefusal = (code, message) =>
  new Refusal(code, message, { fields: { file: message } });

export const unreadable = message => fileRefusal('unsupported_file', message);

export const tooManyRows = () =>
  fileRefusal(
    'too_large',
    `This file has over ${MAX_IMPORT_ROWS.toLocaleString('en-IN')} rows. Split it and upload each part.`,
  );

export const tooMuchInside = () =>
  fileRefusal(
    'too_large',
    'This file expands to more than can be read. Copy the item rows into a new file and upload that.',
  );
