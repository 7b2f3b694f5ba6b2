import { useMemo } from 'react';
import { isWorthKeeping, newCart } from '#domain/carts.js';
import { readStored, useStored, writeStored } from './store';

// An array of carts, in the order in which they were started.
const KEY = 'carts';
const NO_CARTS = [];

const cartAmong = (carts, wholesalerId) =>
  carts.find(cart => cart.wholesalerId === wholesalerId) ?? newCart(wholesalerId);

export const readCart = wholesalerId => cartAmong(readStored(KEY) ?? NO_CARTS, wholesalerId);

/** Saves what `change`, a rule from domain/carts.js, makes of one wholesaler's cart. */
export function changeCart(wholesalerId, change) {
  const carts = readStored(KEY) ?? NO_CARTS;
  const before = cartAmong(carts, wholesalerId);
  const after = change(before);
  const all = carts.includes(before)
    ? carts.map(cart => (cart === before ? after : cart))
    : [...carts, after];
  const kept = all.filter(isWorthKeeping);
  writeStored(KEY, kept.length > 0 ? kept : undefined);
  return after;
}

export const useCarts = () => useStored(KEY)[0] ?? NO_CARTS;

export const useCartCount = () => useCarts().length;

/** An empty cart where the salon has none with this wholesaler. */
export function useCart(wholesalerId) {
  const carts = useCarts();
  return useMemo(() => cartAmong(carts, wholesalerId), [carts, wholesalerId]);
}
