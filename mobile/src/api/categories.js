import { api } from './client';
import { toCategoryTree } from './filters';
import { useRecord, useWrite } from './hooks';

/** Like `useCategories`, with each one's own `productCount`. */
export const useCountedCategories = () =>
  useRecord('/categories', { counts: true }, { select: toCategoryTree });

export const useAddCategory = () => useWrite(values => api.post('/categories', values));

export const useEditCategory = () =>
  useWrite(({ id, ...changes }) => api.patch(`/categories/${id}`, changes));

export const useArchiveCategory = id => useWrite(() => api.post(`/categories/${id}/archive`));

export const useMoveProducts = id =>
  useWrite(toCategoryId => api.post(`/categories/${id}/move-products`, { toCategoryId }));
