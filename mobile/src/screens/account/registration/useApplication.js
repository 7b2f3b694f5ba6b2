import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditBusiness, useRegister, useResubmit } from '../../../api/businesses';
import { useRefresh } from '../../../api/hooks';
import { useStored } from '../../../storage/store';
import { useBusinessForm } from './useBusinessForm';

export const STEPS = [
  { name: 'business', fields: ['type', 'name', 'contactName', 'phone', 'taxId'] },
  { name: 'location', fields: ['address', 'pincode', 'lat', 'lng'] },
  { name: 'documents', fields: ['documents'] },
  { name: 'check', fields: [] },
];

/** `{ step, changes }` of a first application, or of an edit of this `business`. */
export const useDraft = business => useStored(business ? 'application' : 'registration');

/** The steps, the stored draft and the sending of an application. An edit ends in `onEdited`. */
export function useApplication(business, onEdited) {
  const { t } = useTranslation();
  const [draft, setDraft] = useDraft(business);
  const editor = useBusinessForm(business, draft?.changes);
  const { form, values, typedChanges, changesIn, centre } = editor;
  const [step, setStep] = useState(draft?.step ?? 0);
  const [register, edit, resubmit] = [useRegister(), useEditBusiness(), useResubmit()];
  const refresh = useRefresh();

  const isSent = useRef(false);
  useEffect(() => {
    if (!isSent.current) setDraft(typedChanges ? { step, changes: typedChanges } : undefined);
  }, [setDraft, step, typedChanges]);

  async function isComplete({ name, fields }) {
    if (!(await form.trigger(fields, { shouldFocus: true }))) return false;
    const isPlaceless = name === 'location' && values.lat === null && centre.error?.status === 404;
    if (isPlaceless) form.setError('pincode', { message: t('account.location.needed') });
    return !isPlaceless;
  }

  /** Going back is free. Going on stops at the first step that is not complete. */
  async function goTo(wanted) {
    let reached = Math.min(step, wanted);
    while (reached < wanted && (await isComplete(STEPS[reached]))) reached += 1;
    setStep(reached);
  }

  async function sendEdit(checked) {
    resubmit.reset();
    const { id, version } = business;
    const edited = await edit.mutateAsync({ id, version, ...changesIn(checked) });
    if (edited.regStatus === 'rejected') await resubmit.mutateAsync(edited);
  }

  const send = form.submitTo(async checked => {
    await (business ? sendEdit(checked) : register.mutateAsync(checked));
    isSent.current = true;
    setDraft(undefined);
    await (business ? onEdited() : refresh('/me'));
  });

  async function submit() {
    await send();
    const faulty = STEPS.findIndex(({ fields }) =>
      fields.some(field => form.getFieldState(field).invalid),
    );
    if (faulty >= 0) setStep(faulty);
  }

  const write = [register, edit].find(each => each.error) ?? resubmit;
  return { ...editor, step, goTo, submit, write };
}
