import { t } from 'i18next';
import { useLayoutEffect, useRef, useState } from 'react';
import { uploadFile } from '../api/files';
import { toast } from '../components/Toasts';

let lastUploadId = 0;

/**
 * Uploads picked files into a form's list of keys. `uploads` holds those under way or failed, as
 * `{ id, file, progress, error, replaces }`; a finished one leaves it and joins `keys`, with
 * its file's name in `names`.
 */
export function useUploads({ purpose, keys, onChange }) {
  const [uploads, setUploads] = useState([]);
  const [names, setNames] = useState({});
  const latest = useRef();
  const discarded = useRef(new Set());
  useLayoutEffect(() => {
    latest.current = { keys, onChange };
  });

  const update = (id, changes) =>
    setUploads(all => all.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)));

  function discard({ id }) {
    discarded.current.add(id);
    setUploads(all => all.filter(upload => upload.id !== id));
  }

  function keep(key, replaces) {
    const before = latest.current.keys;
    // Noted here too, since two uploads can finish between renders.
    latest.current.keys = before.includes(replaces)
      ? before.map(other => (other === replaces ? key : other))
      : [...before, key];
    latest.current.onChange(latest.current.keys);
  }

  async function send(upload) {
    update(upload.id, { progress: 0, error: null });
    try {
      const { key } = await uploadFile(upload.file, purpose, progress =>
        update(upload.id, { progress }),
      );
      setNames(all => ({ ...all, [key]: upload.file.name }));
      if (!discarded.current.has(upload.id)) keep(key, upload.replaces);
      discard(upload);
    } catch (error) {
      update(upload.id, { error });
    }
  }

  async function sendInOrder(added) {
    for (const upload of added) if (!discarded.current.has(upload.id)) await send(upload);
  }

  /** `picking` is a picker's promise. With `replaces`, the new file takes that key's place. */
  async function add(picking, replaces) {
    const files = await picking.catch(() => toast.error(t('errors.picker')));
    const added = (files ?? []).map(file => ({ id: ++lastUploadId, file, progress: 0, replaces }));
    setUploads(all => [...all, ...added]);
    sendInOrder(added);
  }

  return {
    uploads,
    names,
    add,
    retry: send,
    discard,
    isBusy: uploads.some(upload => !upload.error),
  };
}
