import { useQuery } from '@tanstack/react-query';
import { openDownload } from '../device/page';
import { SERVER_URL } from '../device/server-address';
import { addressOf, api } from './client';
import { useWrite } from './hooks';

const LINK_REFRESH_MS = 4 * 60_000;

/** A product's picture. `size` is thumb or full. */
export const imageUrl = (key, size) => SERVER_URL + addressOf(`/files/${key}`, { size });

export const uploadFile = (file, purpose, onProgress) =>
  api.upload('/files', file, { fields: { purpose }, onProgress });

const documentLink = async key => (await api.post(`/files/${key}/link`)).url;

/** A signed address for a document, which is never saved. Add `&size=thumb` for its thumbnail. */
export const useDocumentLink = (key, options) =>
  useQuery({
    queryKey: ['links', key],
    queryFn: () => documentLink(key),
    // Static, so that a write elsewhere does not reload the picture under a new address.
    staleTime: 'static',
    gcTime: 0,
    refetchInterval: LINK_REFRESH_MS,
    meta: { persist: false },
    ...options,
  });

/** Takes a document's key, and opens it outside the app. */
export const useOpenDocument = () =>
  useWrite(key => openDownload(() => documentLink(key)), { refreshes: false });

/** Takes `{ path, query }` of a packing slip or an export, and opens it outside the app. */
export const useDownload = () =>
  useWrite(
    ({ path, query }) =>
      openDownload(async () => (await api.post('/links', { path: addressOf(path, query) })).url),
    { refreshes: false },
  );
