import { setImmediate as otherRequestsTurn } from 'node:timers/promises';
import { IMPORT_ACTIONS } from '#domain/imports.js';
import { wordsOf } from '#domain/search.js';
import { Refusal } from '../../lib/errors.js';
import { quoted, readCell, READERS, RowFault, shown } from './cells.js';

const TURN_MS = 10;

const READER_OF_FIELD = {
  name: READERS.text,
  sku: READERS.code,
  unit: READERS.text,
  brandName: READERS.text,
  categoryId: READERS.text,
  description: READERS.paragraphs,
  productId: READERS.text,
  mrpPaise: READERS.rupees,
  unitPricePaise: READERS.rupees,
  discountPct: READERS.percent,
  stock: READERS.count,
  minQty: READERS.count,
  active: READERS.yesOrNo,
};

const SAME_MEASURE = new Map(
  Object.entries({ gm: 'g', gms: 'g', gram: 'g', grams: 'g', ltr: 'l', litre: 'l', liter: 'l' }),
);

/** A name and size as they compare, however they are spaced: "60GM" is "60 g". */
export const nameKey = (...texts) =>
  wordsOf(texts.filter(Boolean).join(' ').replaceAll('+', ' plus ').replaceAll('&', ' and '))
    .join(' ')
    .replace(/\d(?=[a-z])|[a-z](?=\d)/g, '$& ')
    .split(' ')
    .map(word => SAME_MEASURE.get(word) ?? word)
    .join(' ');

/** A SKU as it is once Excel has taken it for a number. */
export const withoutZeros = sku => sku.replace(/^0+(?=\d+$)/, '');

/** Like `map`, but a long list gives way to other users' requests as it goes. */
export async function mapInTurns(items, each) {
  const results = [];
  let turnEnds = performance.now() + TURN_MS;
  for (const [index, item] of items.entries()) {
    if (performance.now() > turnEnds) {
      await otherRequestsTurn();
      turnEnds = performance.now() + TURN_MS;
    }
    results.push(each(item, index));
  }
  return results;
}

/** A function from a key to the records that have it. */
export async function indexBy(records, keysOf) {
  const index = new Map();
  await mapInTurns(records, record => {
    for (const key of new Set(keysOf(record))) {
      if (!index.has(key)) index.set(key, []);
      index.get(key).push(record);
    }
  });
  return key => (key && index.get(key)) || [];
}

/** Narrows candidates by each test in turn, passing over any test that would leave none. */
export const narrow = (candidates, ...tests) =>
  tests.reduce((left, test) => {
    const kept = left.length > 1 ? left.filter(test) : left;
    return kept.length > 0 ? kept : left;
  }, candidates);

/** One row of the table, as the planners read it. */
class Row {
  notes = [];

  constructor({ line, cells }, table) {
    Object.assign(this, { line, cells, table });
  }

  cell(field) {
    return this.cells[this.table.columns[field]?.index] ?? null;
  }

  /** The field's value, or undefined where the column is absent or the cell blank. */
  read(field) {
    return readCell(this.cell(field), READER_OF_FIELD[field], this.table.columns[field]?.label);
  }

  /** Faults the row unless `values` pass a schema, and names the cell at fault. */
  check(schema, values) {
    const [issue] = schema.safeParse(values).error?.issues ?? [];
    if (!issue) return;
    const [field] = issue.path;
    const where = this.table.columns[field]?.label;
    const cell = this.cell(field);
    const what =
      where && (cell === null ? `${where} is blank. ` : `${where}: ${quoted(shown(cell))}. `);
    throw new RowFault(`${what ?? ''}${issue.message}`);
  }
}

function requireWhole({ cells, table }) {
  if (!table.columns.name && !table.columns.sku) {
    throw new RowFault('Choose the column that holds the name or the SKU.');
  }
  if (table.width && cells.slice(table.width).some(cell => cell !== null)) {
    throw new RowFault(
      'This row has more cells than the header. Put quotes around any value with a comma in it.',
    );
  }
}

const namesOf = row =>
  Object.fromEntries(
    ['name', 'sku', 'unit']
      .filter(field => row.cell(field) !== null)
      .map(field => [field, shown(row.cell(field)).slice(0, 200)]),
  );

/** A row that may be given a product carries its own words, which `values` may no longer hold. */
const withOwnWords = (row, planned) =>
  planned.canPick ? { ...planned, says: Object.values(namesOf(row)).join(' · ') } : planned;

/** Gives each row's `{ line, action, values, message }`, and whatever else `planRow` adds. */
export const planRows = (table, planRow) =>
  mapInTurns(table.rows, source => {
    const row = new Row(source, table);
    try {
      requireWhole(row);
      const planned = planRow(row);
      return withOwnWords(row, {
        line: row.line,
        ...row.flags,
        ...planned,
        message: row.notes.join(' ') || null,
      });
    } catch (fault) {
      if (!(fault instanceof RowFault || fault instanceof Refusal)) throw fault;
      const { message, extra } = fault;
      return withOwnWords(row, {
        line: row.line,
        action: 'error',
        values: namesOf(row),
        message,
        ...row.flags,
        ...extra,
      });
    }
  });

export const rowAt = (table, line) => {
  const source = table.rows.find(row => row.line === line);
  return source && new Row(source, table);
};

/** A function that faults a row whose key an earlier row has had. */
export function repeatGuard() {
  const lines = new Map();
  return (row, key, extra) => {
    if (lines.has(key)) {
      throw new RowFault(`Line ${lines.get(key)} is the same product. Keep one of them.`, extra);
    }
    lines.set(key, row.line);
  };
}

export const countActions = rows =>
  Object.fromEntries(
    IMPORT_ACTIONS.map(action => [action, rows.filter(row => row.action === action).length]),
  );
