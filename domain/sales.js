export const SALES_PERIODS = [7, 30, 90];

const DAY_MS = 86_400_000;
// India has one time zone and no summer time.
export const INDIA_OFFSET_MS = 5.5 * 3_600_000;

/** The Indian calendar day that a moment falls in, as 2027-01-06. */
export const indianDateOf = time =>
  new Date(Number(time) + INDIA_OFFSET_MS).toISOString().slice(0, 10);

export const indianDayBounds = date => {
  const start = Date.parse(date) - INDIA_OFFSET_MS;
  return { start: new Date(start), end: new Date(start + DAY_MS) };
};

/** The last `count` Indian calendar days, oldest first and ending with today. */
export const lastIndianDates = (count, now) =>
  Array.from({ length: count }, (_, index) => indianDateOf(now - (count - 1 - index) * DAY_MS));
