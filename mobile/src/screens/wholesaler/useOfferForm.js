import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { pick } from '#domain/changes.js';
import { offerFields } from '#domain/schemas/offer.js';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { BLANK_TERMS } from './OfferTerms';

const TERMS = Object.keys(BLANK_TERMS);

/**
 * The form of an offer that may change while it is open, as when an order reserves stock. Fields
 * left alone follow the offer. One that changed on both sides is a clash, for the user to `settle`.
 */
export function useOfferForm(offer) {
  const current = offer ? pick(offer, TERMS) : BLANK_TERMS;
  const [seen, setSeen] = useState(current);
  const form = useSchemaForm(offerFields, current);
  const values = useWatch({ control: form.control });
  const edited = TERMS.filter(field => ![seen[field], current[field]].includes(values[field]));

  function settle(field, value) {
    form.setValue(field, value, { shouldValidate: true });
    setSeen(terms => ({ ...terms, [field]: current[field] }));
  }
  const outdated = TERMS.filter(field => seen[field] !== current[field]);
  const follow = useEffectEvent(() =>
    outdated
      .filter(field => !edited.includes(field))
      .forEach(field => settle(field, current[field])),
  );
  useEffect(() => follow(), [offer]);

  const clashes = outdated
    .filter(field => edited.includes(field))
    .map(field => ({ field, was: seen[field], now: current[field], mine: values[field] }));
  return { form, edited, clashes, settle };
}
