import { IMPORT_FIELDS, MAX_IMPORT_ROWS } from '#domain/imports.js';
import { invalid } from '../../lib/errors.js';
import { tooManyRows, unreadable } from '../../lib/spreadsheets/refusals.js';
import { looksNumeric, oneLine, quoted, shown } from './cells.js';
import { meaningsOf } from './headers.js';

const MAX_TITLE_ROWS = 30;
const MAX_HEADER_ROWS = 4;
const NAMING_FIELDS = ['name', 'sku'];
const TOTAL =
  /^((grand|sub|group|page|net)[ -]?)?totals?\s*(:.*|\(.*\)|items?|stock|qty|quantity)?$/i;

const MAIN_COLUMNS = {
  products: { fields: ['mrpPaise'], notice: 'No column was read as the MRP.' },
  offers: {
    fields: ['stock', 'discountPct', 'unitPricePaise', 'minQty', 'active'],
    notice: 'No column was read as stock, a discount or a selling price.',
  },
};

const textOf = cell => oneLine(shown(cell));
const filled = ({ cells }) => cells.filter(cell => cell !== null);
const isPeriod = text => /\d[-/ ](\d\d?|[a-z]{3,9})[-/ ]\d{2}/i.test(text);

const columnLetters = index =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

/** Each column's header cells from top to bottom. A group's name spreads right, over its columns. */
function headerParts(band, width) {
  const parts = Array.from({ length: width }, () => []);
  const startsColumn = new Set();
  band.forEach(({ cells }, level) => {
    let group = '';
    for (let column = 0; column < width; column++) {
      const own = textOf(cells[column]);
      const hasHeaderBelow = band.slice(level + 1).some(row => textOf(row.cells[column]));
      if (own || startsColumn.has(column)) group = own;
      if (own) startsColumn.add(column);
      const part = own || (hasHeaderBelow ? group : '');
      const isNoise = part === parts[column].at(-1) || (hasHeaderBelow && isPeriod(part));
      if (part && !isNoise) parts[column].push(part);
    }
  });
  return parts;
}

function headersOf(kind, band, width) {
  const seen = new Map();
  return headerParts(band, width).map((parts, index) => {
    const text = parts.join(' ').slice(0, 100) || `Column ${columnLetters(index)}`;
    seen.set(text, (seen.get(text) ?? 0) + 1);
    const label = seen.get(text) > 1 ? `${text} (${columnLetters(index)})` : text;
    return { index, label, isNamed: parts.length > 0, meanings: meaningsOf(kind, parts) };
  });
}

/** The rows of the header that starts at `start`, or null if no row names its items there. */
function bandFrom(kind, rows, start, chosen) {
  const names = text => NAMING_FIELDS.some(field => chosen[field] === text);
  const meanings = cell => (cell === null ? [] : meaningsOf(kind, [textOf(cell)]));
  const naming = rows[start].cells.flatMap((cell, column) =>
    names(textOf(cell)) || meanings(cell).some(({ field }) => NAMING_FIELDS.includes(field))
      ? [column]
      : [],
  );
  if (naming.length === 0) return null;

  const holdsItem = ({ cells }) =>
    cells.some(looksNumeric) || naming.some(column => cells[column] && !meanings(cells[column])[0]);
  const addsToHeader = row =>
    filled(row).some(cell => meanings(cell)[0] || /^(%|\(.*\))$/.test(textOf(cell)));
  let end = start;
  for (let next = start + 1; next < start + MAX_HEADER_ROWS; next++) {
    if (!rows[next] || holdsItem(rows[next])) break;
    if (addsToHeader(rows[next])) end = next;
  }
  // "Quantity" twice in one row can only be told apart by the groups above it.
  const texts = filled(rows[start]).map(textOf);
  const above = rows[start - 1];
  const hasGroups = new Set(texts).size < texts.length && above && filled(above).length > 1;
  return rows.slice(hasGroups ? start - 1 : start, end + 1);
}

/** The header that names the most fields, or failing that the first full row, if it is all text. */
function findHeader(kind, { rows }, chosen) {
  const width = Math.max(...rows.map(({ cells }) => cells.findLastIndex(c => c !== null) + 1));
  const top = rows.slice(0, MAX_TITLE_ROWS);
  const [best] = top
    .map((_, start) => bandFrom(kind, rows, start, chosen))
    .filter(Boolean)
    .map(band => {
      const headers = headersOf(kind, band, width);
      const score = headers.filter(({ meanings }) => meanings.length > 0).length + 1;
      return { band, headers, score, firstLine: band.at(-1).line + 1 };
    })
    .sort((a, b) => b.score - a.score);
  if (best) return best;

  const widest = Math.max(...top.map(row => filled(row).length));
  const first = top.find(row => filled(row).length > widest / 2);
  const band = first.cells.some(looksNumeric) ? [] : [first];
  const headers = headersOf(kind, band, width);
  return { band, headers, score: 0, firstLine: first.line + band.length };
}

/** Whether a header that can mean two things means this one, going by the rest of the table. */
function isPlausible(field, header, headers, rows) {
  if (field === 'unit' && /^(qty|quantity)/i.test(header.label)) {
    return rows.some(({ cells }) => cells[header.index] && !looksNumeric(cells[header.index]));
  }
  // Beside a value, as in Tally, the rate is what the stock cost.
  if (field === 'unitPricePaise' && /^rate/i.test(header.label)) {
    return !headers.some(({ label }) => /^value/i.test(label));
  }
  return true;
}

function chooseColumns(kind, headers, rows, chosen) {
  const columns = {};
  const notices = [];
  for (const [field, label] of Object.entries(chosen)) {
    if (!IMPORT_FIELDS[kind].includes(field)) {
      throw invalid({ columns: `A column can be read as ${IMPORT_FIELDS[kind].join(', ')}.` });
    }
    if (!label) continue;
    columns[field] =
      headers.find(header => header.label === label) ??
      headers.find(header => header.label.toLowerCase() === oneLine(label).toLowerCase());
    if (!columns[field]) throw invalid({ columns: `This file has no column ${quoted(label)}.` });
  }
  const guesses = headers
    .flatMap(header => header.meanings.map(meaning => ({ ...meaning, header })))
    .filter(({ field, header }) => !(field in chosen) && isPlausible(field, header, headers, rows));
  // Field by field, so that a lone "Description" is the name before it is a description.
  for (const field of IMPORT_FIELDS[kind]) {
    const [best, rival] = guesses
      .filter(guess => guess.field === field && !Object.values(columns).includes(guess.header))
      .sort((a, b) => a.rank - b.rank);
    if (best) columns[field] = best.header;
    if (rival && rival.rank === best.rank) {
      const [read, left] = [best, rival].map(({ header }) => quoted(header.label));
      notices.push(`${read} was read and ${left} was not. Change the columns if that is wrong.`);
    }
  }
  return { columns, notices };
}

function itemRows(rows, band, columns) {
  const naming = [...NAMING_FIELDS, 'productId'].flatMap(field => columns[field]?.index ?? []);
  const signature = ({ cells }) => cells.slice(0, 3).map(shown).join('\t');
  const repeatedHeaders = new Set(band.map(signature));
  const isTotalLabel = cell => typeof cell === 'string' && TOTAL.test(cell);
  const isTotal = ({ cells }) =>
    cells.some(isTotalLabel) && naming.every(index => !cells[index] || isTotalLabel(cells[index]));
  const isHeaderAgain = row => repeatedHeaders.has(signature(row)) && !row.cells.some(looksNumeric);
  // Such as "Rs" and "Nos" under their headers.
  const holdsUnits = row =>
    naming.length > 0 &&
    naming.every(index => !row.cells[index]) &&
    filled(row).every(cell => /^\D{1,8}$/.test(shown(cell)));
  return rows.filter(
    (row, index) => !isTotal(row) && !isHeaderAgain(row) && !(index === 0 && holdsUnits(row)),
  );
}

function chooseSheet(kind, sheets, { sheet: name, columns: chosen = {} }) {
  const [best] = sheets
    .filter(sheet => !name || sheet.name === name)
    .map(sheet => ({ sheet, ...findHeader(kind, sheet, chosen) }))
    .sort((a, b) => b.score - a.score);
  if (!best) throw invalid({ sheet: `This file has no sheet ${quoted(name)}.` });
  if (best.score === 0 && best.headers.length === 1) {
    throw unreadable('No table was found. The file needs a header row, with a Name or SKU column.');
  }
  return best;
}

/** Finds the items among a file's sheets, and which of their `columns` holds each field. */
export function findTable(kind, sheets, choices) {
  const { sheet, band, headers, firstLine } = chooseSheet(kind, sheets, choices);
  const below = sheet.rows.filter(({ line }) => line >= firstLine);
  const { columns, notices } = chooseColumns(kind, headers, below, choices.columns ?? {});
  const rows = itemRows(below, band, columns);
  if (rows.length > MAX_IMPORT_ROWS) throw tooManyRows();
  const { fields, notice } = MAIN_COLUMNS[kind];
  if (!fields.some(field => columns[field])) notices.push(notice);
  if (sheets.length > 1) {
    notices.push(
      `Only the sheet ${quoted(sheet.name)} was read, of ${sheets.length} in this file.`,
    );
  }
  const example = ({ index }) => textOf(rows.find(({ cells }) => cells[index])?.cells[index]);
  return {
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    headers: headers
      .map(header => ({ ...header, example: example(header).slice(0, 60) }))
      .filter(header => header.isNamed || header.example),
    columns,
    notices,
    rows,
    // In text, a cell beyond the header's last means that a stray separator has shifted the row.
    width: sheet.isText && band.length > 0 ? Math.max(...band.map(row => row.cells.length)) : null,
  };
}
