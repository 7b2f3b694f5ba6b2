import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { changedFields, pick, withRevision } from '#domain/changes.js';
import { BLANK_PRODUCT, missingForReview, PRODUCT_FIELDS } from '#domain/products.js';
import { newProduct } from '#domain/schemas/product.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { differingFields } from '../products/ProductChanges';
import { unsentCopyAt, useUnsentCopy } from './useUnsentCopy';

/** The brand's latest wording: a waiting revision, or a rejected one that it can now correct. */
export const latestValues = product =>
  pick(
    { ...BLANK_PRODUCT, ...withRevision({ ...product, ...product?.rejectedRevision }) },
    PRODUCT_FIELDS,
  );

const conflictBetween = (saved, typed, followed = []) =>
  changedFields(saved, typed) && { saved, typed, followed };

/**
 * The editor's form. When a newer version of `product` arrives, untouched fields follow it, typed
 * ones stay, and `conflict` holds both until it is dismissed. While `isSaving`, it waits.
 */
export function useProductForm({ product, template, isSaving }) {
  const [base, setBase] = useState(product);
  const [start, setStart] = useState(() => latestValues(product ?? template));
  const route = useRoute();
  const [restored, setRestored] = useState(() => unsentCopyAt(route));
  const [conflict, setConflict] = useState(
    () => restored?.version < product?.version && conflictBetween(start, restored.typed),
  );
  const form = useSchemaForm(newProduct, { ...start, ...restored?.typed });
  const values = useWatch({ control: form.control });
  const typedIn = current => pick(current, differingFields(start, current));
  const typed = typedIn(values);
  const isUnsaved = Object.keys(typed).length > 0;
  useUnsentCopy(isUnsaved ? { version: base?.version, typed } : undefined);

  /** Carries on from this version, with `kept` values laid over it. */
  function rebase(version, kept) {
    const saved = latestValues(version ?? template);
    setBase(version);
    setStart(saved);
    form.reset({ ...saved, ...kept });
    if (!kept) setRestored(undefined);
  }

  const followProduct = useEffectEvent(() => {
    const saved = latestValues(product);
    const followed = differingFields(start, saved).filter(field => !(field in typed));
    setConflict(conflictBetween(saved, typed, followed));
    rebase(product, typed);
  });
  const isBehind = product?.version > base?.version && !isSaving;
  useEffect(() => {
    if (isBehind) followProduct();
  }, [isBehind]);

  /** Marks what a review needs and the form lacks, and says whether there was any. */
  function markMissing(current, faults) {
    const missing = Object.entries(missingForReview(current) ?? {}).filter(
      ([field]) => !faults?.[field],
    );
    // They are listed from the foot of the form upward, after the category, which takes no focus.
    missing.forEach(([field, message], index) =>
      form.setError(field, { message }, { shouldFocus: !faults && index === missing.length - 1 }),
    );
    return missing.length > 0;
  }

  /** A button's handler, which gives `send` the request. Fields left alone are not sent. */
  const saveWith = (send, { submit }) =>
    form.submitTo(
      checked => {
        if (submit && markMissing(checked)) return undefined;
        if (!base) return send({ ...checked, submit });
        const { id, version } = base;
        return send({ ...changedFields(withRevision(base), checked), id, version, submit });
      },
      faults => submit && markMissing(form.getValues(), faults),
    );

  return {
    form,
    values,
    isUnsaved,
    isRestored: Boolean(restored) && isUnsaved,
    saveWith,
    keepTyping: version => rebase(version, typedIn(form.getValues())),
    startOver: version => rebase(version),
    conflict,
    dismissConflict: () => setConflict(null),
  };
}
