import * as XLSX from '@e965/xlsx';
import { fileForm } from './client.js';

/** A workbook of `{ sheetName: rows }`. A cell is a value, or a SheetJS cell such as `formatted`'s. */
export function workbook(sheets, { bookType = 'xlsx', merges } = {}) {
  const book = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = XLSX.utils.aoa_to_sheet(rows);
    sheet['!merges'] = merges?.map(XLSX.utils.decode_range);
    XLSX.utils.book_append_sheet(book, sheet, name);
  }
  return XLSX.write(book, { type: 'buffer', bookType, compression: true });
}

export const formatted = (v, z) => ({ t: 'n', v, z });

export const firstSheet = bytes => Object.values(XLSX.read(bytes).Sheets)[0];

/** An export's rows, keyed by header. */
export const exportedRows = bytes => XLSX.utils.sheet_to_json(firstSheet(bytes));

/** `file` is bytes, text, or lines of text. */
export const preview = (user, file, fields) =>
  user.post('/imports', fileForm(Array.isArray(file) ? file.join('\n') : file, fields));

export const apply = (user, { id }, consent = {}) => user.post(`/imports/${id}/apply`, consent);

export const importFile = async (user, file, consent) =>
  apply(user, await preview(user, file), consent);

export const counts = given => ({ create: 0, update: 0, unchanged: 0, error: 0, ...given });

/** These values of each row of a preview, or its message where it is faulty. */
export const readings = ({ rows }, ...fields) =>
  rows.map(row => (row.action === 'error' ? row.message : fields.map(field => row.values[field])));
