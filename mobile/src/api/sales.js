import { useRecord } from './hooks';

export const useSales = days => useRecord('/sales', { days });
