import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { useEditBusiness } from '../../api/businesses';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { leaveSaved, LeaveWarning } from '../../components/LeaveWarning';
import { Notice, WriteError } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { toast } from '../../components/Toasts';
import { changedFields, pick } from '#domain/changes.js';
import { BusinessChanges } from './registration/BusinessFacts';
import { BusinessStep } from './registration/BusinessStep';
import { DocumentsStep } from './registration/DocumentsStep';
import { LocationStep } from './registration/LocationStep';
import { useBusinessForm } from './registration/useBusinessForm';

function Revision({ business, onWithdraw, onRestore }) {
  const { t } = useTranslation();
  const { pendingRevision, rejectedRevision, rejectionReason } = business;
  if (pendingRevision) {
    return (
      <Section
        title={t('account.edit.waiting')}
        action={<Pill tone="amber" label={t('status.pending')} />}
      >
        <BusinessChanges before={business} after={{ ...business, ...pendingRevision }} />
        <Button look="secondary" label={t('account.edit.withdraw')} onPress={onWithdraw} />
      </Section>
    );
  }
  if (!rejectedRevision) return <Notice text={t('account.edit.rule')} />;
  return (
    <Notice tone="rose" title={t('account.edit.rejected')} text={rejectionReason}>
      <Button look="secondary" label={t('account.edit.restore')} onPress={onRestore} />
    </Notice>
  );
}

export function EditBusinessScreen({ navigation }) {
  const { t } = useTranslation();
  const { business } = useMe().data;
  const editor = useBusinessForm(business);
  const { form, files, typedChanges, changesIn } = editor;
  const edit = useEditBusiness();

  const submit = form.submitTo(async values => {
    const saved = await edit.mutateAsync({
      ...pick(business, ['id', 'version']),
      ...changesIn(values),
    });
    const isRevised =
      saved.pendingRevision && changedFields(business, pick(saved, ['pendingRevision']));
    toast.success(t(isRevised ? 'account.edit.sent' : 'account.edit.saved'));
    leaveSaved(navigation);
  });
  function fill(values) {
    Object.entries(values).forEach(([field, value]) => form.setValue(field, value));
    toast.info(t('account.edit.filled'));
  }

  const footer = (
    <>
      {Object.keys(form.formState.errors).length > 0 && form.formState.isSubmitted && (
        <Notice tone="rose" text={t('account.edit.faulty')} />
      )}
      <WriteError write={edit} onRetry={submit} />
      <Button
        writes
        disabled={!typedChanges || files.isBusy}
        busy={form.formState.isSubmitting}
        label={t('account.form.saveChanges')}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen title={t('account.edit.title')} footer={footer}>
      <LeaveWarning unsaved={Boolean(typedChanges)} />
      <Revision
        business={business}
        onWithdraw={() => fill(pick(business, Object.keys(business.pendingRevision)))}
        onRestore={() => fill(business.rejectedRevision)}
      />
      <BusinessStep {...editor} />
      <LocationStep {...editor} />
      <DocumentsStep {...editor} />
    </Screen>
  );
}
