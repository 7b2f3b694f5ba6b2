import { useList } from './hooks';

export const useCatalogue = filters => useList('/products', filters);
