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

// One long string is searched many times faster than 20,000 short ones.
const joinedSearchText = derivedFrom(listings => {
  let length = 0;
  return {
    text: listings.map(listing => listing.searchText).join(''),
    ends: Uint32Array.from(listings, listing => (length += listing.searchText.length)),
  };
});

/** In name order, the listings worth testing against this search: those with its longest word. */
export function searchCandidates(q) {
  const listings = listingsByName();
  const [longest] = queryWords(q).sort((a, b) => b.length - a.length);
  if (!longest) return listings;
  const { text, ends } = joinedSearchText(listings);
  const candidates = [];
  let index = 0;
  // A pattern scans long text several times faster than indexOf.
  const pattern = new RegExp(` ${escapePattern(longest)}`, 'g');
  while (pattern.test(text)) {
    while (ends[index] < pattern.lastIndex) index++;
    candidates.push(listings[index]);
    pattern.lastIndex = ends[index];
  }
  return candidates;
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
