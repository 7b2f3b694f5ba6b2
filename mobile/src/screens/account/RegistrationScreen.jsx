import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/account';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Notice, WriteError } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { BusinessStep } from './registration/BusinessStep';
import { CheckStep } from './registration/CheckStep';
import { DocumentsStep } from './registration/DocumentsStep';
import { LocationStep } from './registration/LocationStep';
import { StepRail } from './registration/StepRail';
import { STEPS, useApplication } from './registration/useApplication';

const VIEW_OF_STEP = {
  business: BusinessStep,
  location: LocationStep,
  documents: DocumentsStep,
  check: CheckStep,
};
const SUBMIT_LABEL = { pending: 'saveChanges', rejected: 'resubmit' };

/** A first application, or an edit of one that is pending or rejected. */
export function RegistrationScreen({ navigation }) {
  const { t } = useTranslation();
  const { business } = useMe().data;
  const application = useApplication(business, navigation.goBack);
  const { form, step, goTo, submit, write, files } = application;
  const { name } = STEPS[step];
  const Step = VIEW_OF_STEP[name];
  const isLast = step === STEPS.length - 1;
  const awaitsUploads = files.isBusy && (isLast || name === 'documents');

  const footer = (
    <>
      {isLast && <WriteError write={write} onRetry={submit} />}
      <Row>
        {step > 0 && (
          <Button
            look="secondary"
            label={t('account.form.previous')}
            onPress={() => goTo(step - 1)}
          />
        )}
        <Button
          grow
          writes={isLast}
          disabled={awaitsUploads}
          busy={form.formState.isSubmitting}
          label={t(
            `account.form.${isLast ? (SUBMIT_LABEL[business?.regStatus] ?? 'submit') : 'next'}`,
          )}
          onPress={isLast ? submit : () => goTo(step + 1)}
        />
      </Row>
    </>
  );
  return (
    // The key starts each step scrolled to its top.
    <Screen
      key={name}
      title={t(business ? 'account.form.editTitle' : 'account.form.title')}
      subtitle={t('account.form.progress', { step: step + 1, steps: STEPS.length })}
      footer={footer}
    >
      <StepRail
        labels={STEPS.map(each => t(`account.form.steps.${each.name}`))}
        current={step}
        onChoose={goTo}
      />
      {business?.rejectionReason ? (
        <Notice tone="amber" title={t('account.form.toCorrect')} text={business.rejectionReason} />
      ) : null}
      <Step {...application} choosesType />
    </Screen>
  );
}
