import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { changedFields, pick, withRevision } from '#domain/changes.js';
import { missingForReview, PRODUCT_FIELDS } from '#domain/products.js';
import { newProduct } from '#domain/schemas/product.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { differingFields } from '../products/ProductChanges';

const BLANK = {
  name: '',
  categoryId: null,
  description: '',
  unit: '',
  sku: '',
  mrpPaise: null,
  images: [],
};

/** The brand's latest wording: a waiting revision, or a rejected one that it can now correct. */
export const latestValues = product =>
  pick({ ...BLANK, ...withRevision({ ...product, ...product?.rejectedRevision }) }, PRODUCT_FIELDS);

/**
 * The editor's form. When a newer version of `product` arrives, untouched fields follow it, typed
 * ones stay, and `conflict` holds both until it is dismissed. While `isSaving`, it waits.
 */
export function useProductForm({ product, template, isSaving }) {
  const [base, setBase] = useState(product);
  const [start, setStart] = useState(() => latestValues(product ?? template));
  const [conflict, setConflict] = useState(null);
  const form = useSchemaForm(newProduct, start);
  const values = useWatch({ control: form.control });

  /** Carries on from this version, with `typed` values laid over it. */
  function rebase(version, typed) {
    const saved = latestValues(version);
    setBase(version);
    setStart(saved);
    form.reset({ ...saved, ...typed });
  }

  const typedSoFar = () => pick(form.getValues(), differingFields(start, form.getValues()));

  const followProduct = useEffectEvent(() => {
    const [saved, typed] = [latestValues(product), typedSoFar()];
    const followed = differingFields(start, saved).filter(field => !(field in typed));
    if (changedFields(saved, typed)) setConflict({ saved, typed, followed });
    rebase(product, typed);
  });
  const isBehind = product?.version > base?.version && !isSaving;
  useEffect(() => {
    if (isBehind) followProduct();
  }, [isBehind]);

  /** A button's handler, which gives `send` the request. Fields left alone are not sent. */
  const saveWith = (send, { submit }) =>
    form.submitTo(checked => {
      const missing = Object.entries((submit && missingForReview(checked)) || {});
      // They are listed from the foot of the form upward, after the category, which takes no focus.
      missing.forEach(([field, message], index) =>
        form.setError(field, { message }, { shouldFocus: index === missing.length - 1 }),
      );
      if (missing.length > 0) return undefined;
      if (!base) return send({ ...checked, submit });
      const { id, version } = base;
      return send({ ...changedFields(withRevision(base), checked), id, version, submit });
    });

  return {
    form,
    values,
    isUnsaved: differingFields(start, values).length > 0,
    saveWith,
    keepTyping: version => rebase(version, typedSoFar()),
    startOver: version => rebase(version),
    conflict,
    dismissConflict: () => setConflict(null),
  };
}
