import { api } from './client';
import { useWrite } from './hooks';

export const useSetRadius = ({ id, version }) =>
  useWrite(values => api.patch(`/businesses/${id}`, { ...values, version }));
