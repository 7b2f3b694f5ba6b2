import { useList, useRecord } from './hooks';

/** Adds each category's `children`, and its `path` such as "Hair › Colour". */
export function toCategoryTree({ items }) {
  const childrenOf = parent =>
    items
      .filter(item => item.parentId === parent.id)
      .map(child => ({ ...child, path: `${parent.name} › ${child.name}`, children: [] }));
  const roots = items
    .filter(item => !item.parentId)
    .map(root => ({ ...root, path: root.name, children: childrenOf(root) }));
  const all = roots.flatMap(root => [root, ...root.children]);
  return { roots, all, byId: Object.fromEntries(all.map(category => [category.id, category])) };
}

/** Its data is `{ roots, all, byId }`. */
export const useCategories = () => useRecord('/categories', {}, { select: toCategoryTree });

export const useBrands = query => useList('/brands', { limit: 50, ...query });
