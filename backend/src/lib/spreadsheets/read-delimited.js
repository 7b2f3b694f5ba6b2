import Papa from 'papaparse';
import { MAX_SHEET_ROWS, tooManyRows, unreadable } from './refusals.js';

const DELIMITERS = ['\t', ';', ',', '|'];
const CONTINENTAL_NUMBER = /^((?:₹|Rs\.?)?\s*)(\d+|\d{1,3}(?:[.\s]\d{3})+)(?:,(\d{1,2}))?(\s*%?)$/;

/** Papa Parse's own guess gives up on two columns under a title. This one splits the most rows alike. */
function delimiterOf(text) {
  const rowsSplitAlike = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse(text.slice(0, 50_000), { delimiter, preview: 50 });
    const widths = data.map(row => row.length).filter(width => width > 1);
    return Math.max(0, ...widths.map(width => widths.filter(other => other === width).length));
  });
  return DELIMITERS[rowsSplitAlike.indexOf(Math.max(...rowsSplitAlike))];
}

function readCell(text, hasDecimalCommas) {
  // ="00420" is how a CSV file makes Excel keep the zeros.
  if (/^="[^"]*"$/.test(text)) return text.slice(2, -1);
  const [, before, whole, fraction = '0', after] =
    (hasDecimalCommas && CONTINENTAL_NUMBER.exec(text)) || [];
  if (!whole || /^\d+$/.test(text)) return text;
  return { value: `${before}${whole.replace(/\D/g, '')}.${fraction}${after}`, text };
}

/** The rows of CSV or tab-separated text, empty ones included. */
export function readDelimited(given) {
  const text = given.replace(/\r\n?/g, '\n');
  const delimiter = delimiterOf(text);
  // Excel separates with semicolons where the comma is the decimal mark.
  const hasDecimalCommas = delimiter === ';' && /\d,\d\d?\s?%?"?(;|$)/m.test(text);
  const rows = [];
  let line = 0;
  let filled = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      line++;
      if (errors.length > 0) {
        throw unreadable(
          `Line ${line} has a quotation mark (") that is not closed properly. Fix it, or save the file as .xlsx.`,
        );
      }
      if (!data.some(Boolean)) return;
      if (++filled > MAX_SHEET_ROWS) throw tooManyRows();
      rows[line - 1] = data.map(cell => readCell(cell, hasDecimalCommas));
    },
  });
  return rows;
}
