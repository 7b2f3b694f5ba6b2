import { isUtf8 } from 'node:buffer';
import { gzipSync } from 'node:zlib';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { readDelimited } from './read-delimited.js';
import { MAX_SHEET_ROWS, tooManyRows, tooMuchInside, unreadable } from './refusals.js';

const MAX_CHARACTERS = 20_000_000;
// Longer than any field, so a cell that is cut to it is still refused.
const EXCEL_CELL_LENGTH = 32_767;
const MAX_COLUMNS = 200;
const MAX_PACKED_BYTES = 12 * 1024 * 1024;
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

// chardet is asked only about UTF-16: among code pages it takes a short list for Czech or Japanese.
const decode = bytes =>
  iconv.decode(
    bytes,
    isUtf8(bytes)
      ? 'utf8'
      : (chardet.detect(bytes.subarray(0, 4))?.match(/^UTF-[13].*/)?.[0] ?? 'windows-1252'),
  );

// SheetJS takes a while to load, and plain text does without it.
const workbooks = () => import('./read-workbook.js');

async function sheetsIn(bytes) {
  if (WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4))) {
    return (await workbooks()).readWorkbook(bytes);
  }
  const text = decode(bytes);
  if (text.startsWith('%PDF') || text.includes('\0')) {
    const { fileTypeFromBuffer } = await import('file-type');
    const { ext } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
    const what = ext ? `a ${ext.toUpperCase()} file` : 'not a spreadsheet';
    throw unreadable(`This is ${what}. Choose an Excel (.xlsx, .xls) or CSV file.`);
  }
  // Some billing programs write a web page or XML, and call it .xls.
  if (/^\s*</.test(text)) return (await workbooks()).readMarkup(text);
  return [{ name: '', isText: true, rows: readDelimited(text) }];
}

const tidy = cell =>
  typeof cell === 'string' ? cell.trim().slice(0, EXCEL_CELL_LENGTH) || null : (cell ?? null);

function filledRows(rows) {
  const filled = [];
  rows.forEach((row, index) => {
    const cells = Array.from(row.slice(0, MAX_COLUMNS), tidy);
    if (cells.some(cell => cell !== null)) filled.push({ line: index + 1, cells });
    if (filled.length > MAX_SHEET_ROWS) throw tooManyRows();
  });
  return filled;
}

export async function readSheets(bytes) {
  const sheets = (await sheetsIn(bytes))
    .map(sheet => ({ ...sheet, rows: filledRows(sheet.rows) }))
    .filter(sheet => sheet.rows.length > 0);
  if (sheets.length === 0) throw unreadable('This file is empty.');

  // A workbook stores a repeated text once, so its size says little about its cells'.
  let characters = 0;
  const json = JSON.stringify(sheets, (key, value) => {
    characters += 4 + (typeof value === 'string' ? value.length : 0);
    if (characters > MAX_CHARACTERS) throw tooMuchInside();
    return value;
  });
  const packed = gzipSync(json, { level: 1 });
  if (packed.length > MAX_PACKED_BYTES) throw tooMuchInside();
  return packed;
}
