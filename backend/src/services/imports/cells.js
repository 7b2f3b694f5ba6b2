import { parseRupees } from '#domain/money.js';

/** Why one row cannot be imported. It is no Error: a file can have thousands, and stacks are slow. */
export class RowFault {
  constructor(message, extra) {
    this.message = message;
    this.extra = extra;
  }
}

const FORMULA_ERROR = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|CALC!|SPILL!|#+)$/;
const NOTHING = /^[-–—]+$/;
const NUMBER =
  /^(\(-\)|[-−])?\s*(\d{1,3}(?:,\d{2,3})*,\d{3}(?:\.\d+)?|\d+(?:\.\d*)?|\.\d+)\s*(\D*)$/;
const SWITCHES = [
  [/^(yes|y|true|1|on|active)$/i, true],
  [/^(no|n|false|0|off|inactive)$/i, false],
];

/** Words for single items. Dozens, cases and litres would need a conversion that no file states. */
export const PIECES =
  /^(nos?|numbers?|pcs?|pieces?|units?|unt|ea|each|qty|btls?|bottles?|jars?|tubes?|tub|cans?|kits?|sets?|pairs?|prs|box(es)?|packs?|pac|pkts?|packets?|sachets?)\.?$/i;

export const oneLine = text =>
  text
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** A cell as a spreadsheet shows it. */
export const shown = cell => (cell === null ? '' : String(cell?.text ?? cell?.date ?? cell ?? ''));

const held = cell => String(cell.value ?? cell).trim();

export const looksNumeric = cell =>
  typeof cell === 'number' ||
  cell?.value !== undefined ||
  /^(₹|rs\.?|inr|\(-\)|-)?\s*\d[\d,.]*\s*(%|\/-|nos|pcs)?$/i.test(shown(cell));

function numberAndUnit(cell) {
  const [, minus, digits, unit] = NUMBER.exec(held(cell).replace(/^\(([\d,.]+)\)$/, '-$1')) ?? [];
  if (!digits) return {};
  // Tally keeps the unit in the cell's format.
  const formatUnit = typeof cell.value === 'number' ? /[a-z%][a-z. ]*$/i.exec(cell.text)?.[0] : '';
  return {
    number: Number(digits.replaceAll(',', '')) * (minus ? -1 : 1),
    unit: unit || formatUnit,
  };
}

// A reader gives a cell's value, or calls `refuse` with the end of a sentence about the cell.
export const READERS = {
  text: cell => oneLine(shown(cell)),
  paragraphs: cell => shown(cell).replace(/\r\n?/g, '\n'),

  code(cell, refuse) {
    const text = oneLine(shown(cell)).replace(/^'(?=\d+$)/, '');
    if (/^\d(\.\d+)?e\+\d\d$/i.test(text) || (typeof cell === 'number' && cell >= 1e15)) {
      refuse('is a long code that Excel has rounded. Format the column as Text, and retype it.');
    }
    return text;
  },

  rupees(cell, refuse) {
    if (typeof (cell.value ?? cell) === 'number') {
      return Math.round(Number(((cell.value ?? cell) * 100).toPrecision(15)));
    }
    // Saving as plain CSV on Windows turns ₹ into a question mark.
    const text = held(cell).replace(/^\?|\s*(₹|rs\.?|inr)$/i, '');
    if (/^\D*[1-9]\d?\.\d{3}$/.test(text)) {
      refuse('could be rupees or thousands. Write it with two decimals or none.');
    }
    const [, toPaise = text, nextDigit] = /^(.*\d\.\d\d)(\d)\d*$/.exec(text) ?? [];
    const paise = parseRupees(toPaise) + (nextDigit >= 5 ? 1 : 0);
    return Number.isNaN(paise) ? refuse('is not an amount. Write it as 1,250.50.') : paise;
  },

  percent(cell, refuse) {
    const { number, unit } = numberAndUnit(cell);
    if (number === undefined || (unit && !/^%( off)?$/i.test(unit))) {
      refuse('is not a percentage. Write it as 12.5.');
    }
    return Number(number.toFixed(6));
  },

  count(cell, refuse) {
    if (/^nil$/i.test(held(cell))) return 0;
    const { number, unit } = numberAndUnit(cell);
    if (!Number.isInteger(number)) refuse('is not a whole number.');
    if (unit && !PIECES.test(unit)) refuse('is not a count of pieces. Write how many there are.');
    return number;
  },

  yesOrNo: (cell, refuse) =>
    SWITCHES.find(([pattern]) => pattern.test(held(cell)))?.[1] ?? refuse('is not Yes or No.'),
};

const TEXT_READERS = [READERS.text, READERS.paragraphs, READERS.code];

export const quoted = text => `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;

/** A cell's value, or undefined for a blank. */
export function readCell(cell, reader, header) {
  if (cell === null || cell === undefined) return undefined;
  const refuse = why => {
    throw new RowFault(`${header}: ${quoted(shown(cell))} ${why}`);
  };
  if (cell.date !== undefined) {
    refuse('was turned into a date by Excel. Format the column as Text, and retype it.');
  }
  if (typeof cell === 'string') {
    if (FORMULA_ERROR.test(cell)) refuse('is a formula with no result. Fix it and save again.');
    if (NOTHING.test(cell) && (reader === READERS.code || !TEXT_READERS.includes(reader))) {
      return undefined;
    }
  }
  if (!TEXT_READERS.includes(reader) && shown(cell).length > 50)
    refuse('is too long for this column.');
  const value = reader(cell, refuse);
  return value === '' ? undefined : value;
}
