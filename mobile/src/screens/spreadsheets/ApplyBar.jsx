import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Fields';
import { Stack } from '../../components/Layout';
import { WriteError } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useSocketEvent } from '../../realtime/RealtimeProvider';

function Choice({ label, hint, ...checkbox }) {
  return (
    <Checkbox label={label} {...checkbox}>
      <Stack gap="none" grow>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Stack>
    </Checkbox>
  );
}

function Applying({ id }) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState(null);
  useSocketEvent('import:progress', event => event.id === id && setProgress(event));
  return progress ? (
    <Progress
      label={t('spreadsheets.apply.saving', progress)}
      share={progress.done / progress.total}
    />
  ) : (
    <Progress label={t('spreadsheets.apply.checking')} share={0} />
  );
}

export function ApplyBar({ preview: { id, counts, rows }, apply, revise }) {
  const { t } = useTranslation();
  // Agreeing to skip some faulty rows is no agreement to skip more.
  const [skippable, setSkippable] = useState(0);
  const [submit, setSubmit] = useState(false);
  const skipErrors = counts.error > 0 && counts.error <= skippable;
  const ready = rows.filter(row => row.canSubmit).length;
  const notReady = rows.filter(row => row.canSubmit === false).length;
  const count = rows.filter(
    row => ['create', 'update'].includes(row.action) || (submit && row.canSubmit),
  ).length;

  // Rows that have gone wrong since the preview are shown in it.
  const onError = error => error.code === 'invalid' && revise.mutate({});
  const send = () => apply.mutate({ skipErrors, submit }, { onError });

  function buttonText() {
    if (revise.isPending) return 'preview.updating';
    if (count > 0) return 'apply.button';
    return counts.error > 0 && counts.unchanged === 0 ? 'apply.allFaulty' : 'apply.nothing';
  }

  if (apply.isPending) return <Applying id={id} />;
  return (
    <>
      <WriteError write={revise} />
      <WriteError write={{ ...apply, mutate: send }} />
      {(ready > 0 || (counts.error > 0 && count > 0)) && (
        <Stack gap="none">
          {counts.error > 0 && (
            <Choice
              label={t('spreadsheets.apply.skip', { count: counts.error })}
              checked={skipErrors}
              onPress={() => setSkippable(skipErrors ? 0 : counts.error)}
            />
          )}
          {ready > 0 && (
            <Choice
              label={t('spreadsheets.apply.submit', { count: ready })}
              hint={notReady > 0 && t('spreadsheets.apply.notReady', { count: notReady })}
              checked={submit}
              onPress={() => setSubmit(!submit)}
            />
          )}
        </Stack>
      )}
      <Button
        writes
        busy={revise.isPending}
        disabled={!revise.isPending && (count === 0 || (counts.error > 0 && !skipErrors))}
        label={t(`spreadsheets.${buttonText()}`, { count })}
        onPress={send}
      />
    </>
  );
}
