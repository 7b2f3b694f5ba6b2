import { useEffect, useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { changedFields, pick, withRevision } from '#domain/changes.js';
import { businessFields, newBusiness } from '#domain/schemas/business.js';
import { usePincodeCentre } from '../../../api/businesses';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useUploads } from '../../../hooks/useUploads';

const BLANK = {
  type: '',
  name: '',
  contactName: '',
  phone: '',
  taxId: '',
  address: '',
  pincode: '',
  lat: null,
  lng: null,
  documents: [],
};

/** A field as the server will store it, or undefined while it is not valid. */
export const tidied = (field, value) => businessFields.shape[field].safeParse(value).data;

/** When the business changes elsewhere, fields that were not edited here follow it. */
function useReloadInto(form, saved) {
  const previous = useRef(saved);
  useEffect(() => {
    const edited = changedFields(previous.current, form.getValues()) ?? {};
    for (const [field, value] of Object.entries(changedFields(previous.current, saved) ?? {})) {
      if (!(field in edited)) form.setValue(field, value);
    }
    previous.current = saved;
  }, [form, saved]);
}

/** The form of a new or an existing `business`, with its uploads and its pincode's `centre`. */
export function useBusinessForm(business, typedEarlier) {
  const saved = useMemo(
    () => (business ? pick(withRevision(business), Object.keys(BLANK)) : BLANK),
    [business],
  );
  const form = useSchemaForm(newBusiness, { ...saved, ...typedEarlier });
  useReloadInto(form, saved);
  const values = useWatch({ control: form.control });
  const typedChanges = useMemo(() => changedFields(saved, values), [saved, values]);
  const setDocuments = keys =>
    form.setValue('documents', keys, { shouldValidate: keys.length > 0 });
  const files = useUploads({ purpose: 'document', keys: values.documents, onChange: setDocuments });
  const centre = usePincodeCentre(tidied('pincode', values.pincode));

  /** Only what was edited is sent, so that a location which an admin has corrected stands. */
  function changesIn(checked) {
    const changes = changedFields(saved, checked) ?? {};
    const hasMoved = ['pincode', 'lat', 'lng'].some(field => field in changes);
    return { ...changes, ...(hasMoved && pick(checked, ['lat', 'lng'])) };
  }

  return { form, values, saved, typedChanges, changesIn, files, setDocuments, centre };
}
