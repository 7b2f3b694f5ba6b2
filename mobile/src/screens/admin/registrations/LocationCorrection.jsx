import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { withRevision } from '#domain/changes.js';
import { useEditBusiness, usePincodeCentre } from '../../../api/businesses';
import { Button } from '../../../components/Button';
import { toast } from '../../../components/Toasts';
import { CoordinatesDialog } from '../../account/registration/PinDialogs';

/** A button and its dialog. `onCorrected` gets the business's new version. */
export function LocationCorrection({ business, seenVersion, onCorrected }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const proposed = withRevision(business);
  const centre = usePincodeCentre(isOpen && proposed.pincode).data;
  const edit = useEditBusiness();

  async function correct(pin) {
    const { version } = await edit.mutateAsync({ id: business.id, version: seenVersion, ...pin });
    onCorrected(version);
    setIsOpen(false);
    toast.success(t('account.review.corrected'));
  }
  return (
    <>
      <Button
        writes
        look="secondary"
        icon="map-marker-outline"
        disabled={business.version !== seenVersion}
        label={t('account.review.correct')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CoordinatesDialog
          title={t('account.review.correct')}
          confirmLabel={t('common.save')}
          initial={proposed}
          write={edit}
          onChoose={correct}
          onClose={() => setIsOpen(false)}
        >
          {form =>
            centre && (
              <Button
                look="quiet"
                label={t('account.review.useCentre', { pincode: proposed.pincode })}
                onPress={() => form.reset(centre)}
              />
            )
          }
        </CoordinatesDialog>
      )}
    </>
  );
}
