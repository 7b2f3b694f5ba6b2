import { LRUCache } from 'lru-cache';
import { queryWords, searchMatcher, searchText, sortName } from '#domain/search.js';
import { derivedFrom } from '../lib/derived.js';
import { Category } from '../models/category.model.js';
import { listingsByName } from './market.repository.js';
import { escapePattern } from './paging.js';

export async function categoryWithChildren(categoryId) {
  const children = await Category.find({ parentId: categoryId }, '_id').lean();
  return [categoryId, ...children.map(child => String(child._id))];
}

/** A test for listings, from the filters that every product list shares. */
export async function listingFilter({ q, brandId, categoryId }) {
  const matchesSearch = searchMatcher(q);
  const categoryIds = categoryId && new Set(await categoryWithChildren(categoryId));
  return listing =>
    (!brandId || listing.brandId === brandId) &&
    (!categoryIds || categoryIds.has(listing.categoryId)) &&
    (!q || matchesSearch(listing.searchText));
}

/** Finds listings by the start of a word. One long string is scanned far faster than many short ones. */
const wordFinderFor = derivedFrom(listings => {
  const text = listings.map(listing => listing.searchText).join('');
  let length = 0;
  const ends = Uint32Array.from(listings, listing => (length += listing.searchText.length));

  function scanFor(word) {
    const pattern = new RegExp(` ${escapePattern(word)}`, 'g');
    const found = [];
    for (let index = 0; pattern.test(text); pattern.lastIndex = ends[index]) {
      while (ends[index] < pattern.lastIndex) index++;
      found.push(listings[index]);
    }
    return found;
  }
  // Searching as you type asks for the same words again with every letter.
  return new LRUCache({
    maxSize: 500_000,
    sizeCalculation: found => found.length + 100,
    memoMethod: scanFor,
  });
});

/** In name order, the listings worth testing against this search: those with its rarest word. */
export function searchCandidates(q) {
  const listings = listingsByName();
  return queryWords(q)
    .map(word => wordFinderFor(listings).memo(word))
    .reduce((fewest, found) => (found.length < fewest.length ? found : fewest), listings);
}

export const searchableBrand = brand => ({
  brand,
  searchText: searchText(brand.name),
  position: [sortName(brand.name), brand.id],
});

/** The brands of the visible ones among these listings, each with its `productCount`. */
export const brandsAmong = derivedFrom(listings => {
  const brands = new Map();
  for (const { brandId: id, brandName: name } of listings.filter(listing => listing.visible)) {
    if (!brands.has(id)) brands.set(id, { id, name, productCount: 0 });
    brands.get(id).productCount++;
  }
  return [...brands.values()].map(searchableBrand);
});
