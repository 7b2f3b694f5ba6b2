/** Rounds half up in integers: floating point gets ₹199 at 18.5% wrong by a paisa. */
export function unitPricePaise(mrpPaise, discountPct) {
  const tenthsPaid = 1000 - Math.round(discountPct * 10);
  return Math.floor((mrpPaise * tenthsPaid + 500) / 1000);
}

/** A whole number as 1,23,456, grouped by hand because Hermes cannot be relied on for Intl. */
export const formatCount = count => String(count).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');

/** ₹1,23,456.50 */
export function formatRupees(paise) {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  const rupees = formatCount(digits.slice(0, -2));
  return `${paise < 0 ? '-' : ''}₹${rupees}.${digits.slice(-2)}`;
}

const TYPED_AMOUNT =
  /^(?:₹|rs\.?|inr)?\s*(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?\s*(?:\/-)?$/i;

/** Paise for an amount as people type it ("Rs. 1,250.50/-"), or NaN. */
export function parseRupees(text) {
  const match = TYPED_AMOUNT.exec(text.trim());
  if (!match) return NaN;
  const [, rupees, paise = ''] = match;
  return Number(rupees.replace(/,/g, '')) * 100 + Number(paise.padEnd(2, '0'));
}
