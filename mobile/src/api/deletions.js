import { api } from './client';
import { useList, useWrite } from './hooks';

// Erasing a long trading history takes longer than an ordinary request.
const ERASING = { timeoutMs: 120_000 };

export const useDeletionRequests = status => useList('/deletion-requests', { status });

export const useRequestDeletion = () => useWrite(() => api.post('/deletion-requests'));

export const useWithdrawDeletion = () =>
  useWrite(id => api.post(`/deletion-requests/${id}/withdraw`));

export const useCompleteDeletion = () =>
  useWrite(id => api.post(`/deletion-requests/${id}/complete`, {}, ERASING));
