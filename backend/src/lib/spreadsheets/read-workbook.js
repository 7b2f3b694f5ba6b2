import { buffer } from 'node:stream/consumers';
import * as XLSX from '@e965/xlsx';
import * as codePages from '@e965/xlsx/dist/cpexcel.full.mjs';
import yauzl from 'yauzl';
import { Refusal } from '../errors.js';
import { MAX_SHEET_ROWS, tooManyRows, tooMuchInside, unreadable } from './refusals.js';

const MAX_EXPANDED_BYTES = 50 * 1024 * 1024;
const MAX_PARTS = 2000;
const OPTIONS = {
  dense: true,
  cellNF: true,
  cellHTML: false,
  cellText: false,
  sheetStubs: true,
  raw: true,
};

XLSX.set_cptable(codePages);

/**
 * SheetJS inflates without limit, outside the worker's heap. So it is handed the same parts already
 * inflated by yauzl, which holds each to its declared size.
 */
async function inflated(bytes) {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > MAX_PARTS) throw tooMuchInside();
  const copy = XLSX.CFB.utils.cfb_new();
  let expanded = 0;
  for await (const entry of zip.eachEntry()) {
    expanded += entry.uncompressedSize;
    if (expanded > MAX_EXPANDED_BYTES) throw tooMuchInside();
    const part = await buffer(await zip.openReadStreamPromise(entry));
    XLSX.CFB.utils.cfb_add(copy, `/${entry.fileName}`, part, { unsafe: true });
  }
  return XLSX.CFB.write(copy, { fileType: 'zip', type: 'buffer' });
}

const asShown = XLSX.utils.format_cell;

function readNumber(cell) {
  const { v, z: format = 'General' } = cell;
  // Excel itself keeps 15 digits: the rest is the noise of binary fractions.
  const precise = number => Number(number.toPrecision(15));
  if (format === 'General') return precise(v);
  if (XLSX.SSF.is_date(format)) return { date: asShown(cell) };
  const literals = /"[^"]+"|\\./g;
  if (format.replace(literals, '').includes('%')) return `${precise(v * 100)}%`;
  const addsToNumber = /^00+$/.test(format) || literals.test(format);
  return addsToNumber ? { value: precise(v), text: asShown(cell).trim() } : precise(v);
}

function readCell(cell) {
  if (cell?.t === 'e') return cell.v === undefined ? '#N/A' : asShown(cell);
  // A formula that no spreadsheet program has worked out yet.
  if (cell?.f && (cell.t === 'z' || cell.v === undefined)) return '#CALC!';
  if (cell?.v === undefined || cell.t === 'z') return null;
  if (cell.t === 'd') return { date: asShown(cell) };
  return cell.t === 'n' ? readNumber(cell) : String(cell.v);
}

function readRows(sheet) {
  const rows = (sheet['!data'] ?? []).map(row => row?.map(readCell) ?? []);
  // A cell merged downward belongs to every row that it spans.
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    for (let r = first.r + 1; r <= Math.min(last.r, rows.length - 1); r++) {
      if (rows[r]?.some(cell => cell !== null)) rows[r][first.c] = rows[first.r]?.[first.c];
    }
  }
  return rows;
}

function visibleSheets(source, type, sheetRows = MAX_SHEET_ROWS + 1000) {
  const book = XLSX.read(source, { ...OPTIONS, type, sheetRows });
  const names = book.SheetNames.filter((_, index) => !book.Workbook?.Sheets?.[index]?.Hidden);
  const sheets = names.map(name => ({ name, rows: readRows(book.Sheets[name]) }));

  // Reading only the top refuses a huge sheet quickly, but any other must be read to its end.
  const filled = rows => rows.filter(row => row.some(Boolean)).length;
  if (sheets.some(({ rows }) => filled(rows) > MAX_SHEET_ROWS)) throw tooManyRows();
  const mayBeCut = ({ name, rows }) => book.Sheets[name]['!fullref'] || rows.length >= sheetRows;
  return sheetRows && sheets.some(mayBeCut) ? visibleSheets(source, type, 0) : sheets;
}

async function refusingDamage(read) {
  try {
    return await read();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw unreadable(
      /password|encrypt/i.test(error.message)
        ? 'This file is protected by a password. Save a copy without one, and upload that.'
        : 'This file is damaged, or is not a spreadsheet. Save it again as .xlsx or CSV.',
    );
  }
}

export const readWorkbook = bytes =>
  refusingDamage(async () =>
    visibleSheets(
      bytes.toString('latin1', 0, 2) === 'PK' ? await inflated(bytes) : bytes,
      'buffer',
    ),
  );

export const readMarkup = text => refusingDamage(() => visibleSheets(text.trim(), 'string'));
