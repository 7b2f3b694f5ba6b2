import * as XLSX from '@e965/xlsx';

const TEXT_FORMAT = '@';

// A cell typed as text is never run as a formula, and its format keeps it text when it is edited.
function writeCell(value, { format }) {
  if (value === null || value === undefined || value === '') return undefined;
  if (typeof value === 'number') return { t: 'n', v: value, z: format };
  // A workbook reads _x0041_ as "A" unless the underscore is itself escaped.
  return { t: 's', v: value.replace(/_(?=x[0-9a-f]{4}_)/gi, '_x005F_'), z: TEXT_FORMAT };
}

export function writeWorkbook({ name, columns, rows }) {
  const ref = XLSX.utils.encode_range({ r: 0, c: 0 }, { r: rows.length, c: columns.length - 1 });
  const sheet = {
    '!ref': ref,
    '!autofilter': { ref },
    '!cols': columns.map(({ width }) => ({ wch: width })),
    '!data': [columns.map(({ header }) => header), ...rows].map(row =>
      row.map((value, index) => writeCell(value, columns[index])),
    ),
  };
  // Without a table of shared strings, SheetJS reads its own "&amp;" back as "&".
  return XLSX.write(XLSX.utils.book_new(sheet, name), {
    type: 'buffer',
    bookSST: true,
    compression: true,
  });
}
