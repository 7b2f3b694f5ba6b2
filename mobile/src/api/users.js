import { OPEN_ORDER_STATUSES } from '#domain/orders.js';
import { api } from './client';
import { useList, useRecord, useWrite } from './hooks';

const USERS = { collection: '/users' };

export const useUsers = filters => useList('/users', filters);

export const useUser = (id, options) => useRecord(`/users/${id}`, {}, options);

export const useOpenOrdersOf = ({ role, businessId }) =>
  useList('/orders', { [`${role}Id`]: businessId, status: OPEN_ORDER_STATUSES, view: 'summary' });

export const useSuspendUser = id =>
  useWrite(reason => api.post(`/users/${id}/suspend`, { reason }), USERS);

export const useReinstateUser = id => useWrite(() => api.post(`/users/${id}/reinstate`), USERS);

export const useActivity = filters => useList('/audit-entries', filters);
