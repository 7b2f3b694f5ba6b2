import { useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from './client';
import { useWrite } from './hooks';

const LONG = { timeoutMs: 120_000 };

const previewKey = id => ['imports', id];
const previewAgain = (id, changes) => api.patch(`/imports/${id}`, changes, LONG);

/** A write that answers with a preview, which `usePreview` then shows. */
function usePreviewing(send) {
  const client = useQueryClient();
  return useWrite(
    async variables => {
      const preview = await send(variables);
      client.setQueryData(previewKey(preview.id), preview);
      return preview;
    },
    { refreshes: false },
  );
}

/** Takes a picker's file. */
export const useUploadSpreadsheet = onProgress =>
  usePreviewing(file =>
    api.upload('/imports', file, { fields: { fileName: file.name ?? undefined }, onProgress }),
  );

/** What the user agrees to must not change under them, so it is never refreshed unasked. */
export const usePreview = id =>
  useQuery({
    queryKey: previewKey(id),
    queryFn: () => previewAgain(id, {}),
    staleTime: 'static',
    gcTime: 60_000,
    structuralSharing: false,
    meta: { persist: false },
  });

/** Takes any of `sheet`, `columns`, `categoryId`, `discountPct` and `match`. */
export const useRevisePreview = id => usePreviewing(changes => previewAgain(id, changes));

/** Takes `{ skipErrors, submit }`. */
export const useApplyImport = id =>
  useWrite(consent => api.post(`/imports/${id}/apply`, consent, LONG));
