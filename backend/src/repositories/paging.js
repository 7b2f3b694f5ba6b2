import { queryWords } from '#domain/search.js';
import { invalid } from '../lib/errors.js';

const encodeCursor = position => Buffer.from(JSON.stringify(position)).toString('base64url');

function decodeCursor(cursor, isPosition) {
  try {
    const position = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    if (isPosition(position)) return position;
  } catch {
    // Refused below, like any other cursor that the server did not write.
  }
  throw invalid({ cursor: 'This is not a cursor of this list.' });
}

function cutPage(candidates, limit, positionOf) {
  const items = candidates.slice(0, limit);
  const nextCursor = candidates.length > limit ? encodeCursor(positionOf(items.at(-1))) : null;
  return { items, nextCursor };
}

export const mapPage = (page, present) => ({ ...page, items: page.items.map(present) });

export const escapePattern = text => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/** The filter for records whose `searchWords` match what was typed. */
export function searchFilter(query) {
  const starts = queryWords(query).map(word => new RegExp(`^${escapePattern(word)}`));
  return starts.length > 0 ? { searchWords: { $all: starts } } : {};
}

export const withoutUnset = filter =>
  Object.fromEntries(Object.entries(filter).filter(([, value]) => value !== undefined));

function afterCursor(Model, field, direction, cursor) {
  const isDate = Model.schema.path(field).instance === 'Date';
  const [value, id] = decodeCursor(
    cursor,
    ([first, second]) =>
      [first, second].every(part => typeof part === 'string') &&
      /^[0-9a-f]{24}$/.test(second) &&
      (!isDate || new Date(first).toISOString() === first),
  );
  const [past, from] = direction > 0 ? ['$gt', '$gte'] : ['$lt', '$lte'];
  return {
    [field]: { [from]: value },
    $or: [{ [field]: { [past]: value } }, { _id: { [past]: id } }],
  };
}

/** A page in the order of one field, such as `{ createdAt: -1 }`. A deep page costs what the first does. */
export async function findPage(Model, filter, { sort, select, hint, cursor, limit }) {
  const [[field, direction]] = Object.entries(sort);
  const wanted = withoutUnset(filter);
  const records = await Model.find(
    cursor ? { $and: [wanted, afterCursor(Model, field, direction, cursor)] } : wanted,
    select,
    { sort: { ...sort, _id: direction }, limit: limit + 1, lean: true, ...(hint && { hint }) },
  );
  return cutPage(records, limit, record => [record[field], record._id]);
}

const isSortable = part => ['number', 'string'].includes(typeof part);

const positionIn = cursor =>
  cursor && decodeCursor(cursor, position => Array.isArray(position) && position.every(isSortable));

function comparePositions(a, b) {
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index]) return a[index] < b[index] ? -1 : 1;
  }
  return 0;
}

/**
 * A page of items held in memory, ordered by `positionOf(item)`: an array of numbers and strings
 * that ends in something unique. Only the page is kept sorted, never the whole list.
 */
export function pageInMemory(items, positionOf, { cursor, limit }) {
  const after = positionIn(cursor);
  const best = [];
  for (const item of items) {
    const position = positionOf(item);
    if (best.length > limit && comparePositions(position, best[limit].position) > 0) continue;
    if (after && comparePositions(position, after) <= 0) continue;
    const place = best.findLastIndex(other => comparePositions(other.position, position) < 0) + 1;
    best.splice(place, 0, { item, position });
    best.length = Math.min(best.length, limit + 1);
  }
  return mapPage(
    cutPage(best, limit, entry => entry.position),
    entry => entry.item,
  );
}

/** As `pageInMemory`, for items that are already in order. It stops as soon as the page is full. */
export function pageInOrder(items, isWanted, positionOf, { cursor, limit }) {
  const after = positionIn(cursor);
  let [first, end] = [0, after ? items.length : 0];
  while (first < end) {
    const middle = (first + end) >> 1;
    if (comparePositions(positionOf(items[middle]), after) <= 0) first = middle + 1;
    else end = middle;
  }
  const wanted = [];
  for (let index = first; index < items.length && wanted.length <= limit; index++) {
    if (isWanted(items[index])) wanted.push(items[index]);
  }
  return cutPage(wanted, limit, positionOf);
}
