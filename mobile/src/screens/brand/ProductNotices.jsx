import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { differingFields, ProductChanges } from '../products/ProductChanges';

function standingOf({ status, pendingRevision, rejectedRevision }) {
  if (status === 'pending') return { key: 'pending', tone: 'amber', icon: 'clock-outline' };
  if (status === 'rejected') return { key: 'rejected', tone: 'rose' };
  if (status !== 'approved') return null;
  if (pendingRevision) return { key: 'revisionWaiting', tone: 'amber', icon: 'clock-outline' };
  if (rejectedRevision) return { key: 'revisionRejected', tone: 'rose' };
  return { key: 'live', tone: 'green' };
}

/** Where a product stands with the admins, and what an edit will do. */
export function StandingNotice({ product }) {
  const { t } = useTranslation();
  const standing = standingOf(product);
  if (!standing) return null;
  const { key, ...look } = standing;
  return (
    <Notice
      {...look}
      title={t(`products.standing.${key}`, { reason: product.rejectionReason })}
      text={t(`products.standing.${key}Text`)}
    />
  );
}

export function LiveBesideRevision({ live, revision }) {
  const { t } = useTranslation();
  if (differingFields(live, revision).length === 0) return null;
  return (
    <Section title={t('products.editor.comparison')}>
      <ProductChanges
        before={live}
        after={revision}
        beforeLabel={t('products.liveNow')}
        afterLabel={t(live.pendingRevision ? 'products.editor.waiting' : 'status.rejected')}
      />
    </Section>
  );
}

export function ConflictDialog({ conflict: { saved, typed, followed }, onUseSaved, onClose }) {
  const { t } = useTranslation();
  const fields = followed.map(field => t(`products.fields.${field}`)).join(', ');
  const footer = (
    <Row wrap>
      <Button grow look="secondary" label={t('products.conflict.useSaved')} onPress={onUseSaved} />
      <Button grow label={t('products.conflict.keepMine')} onPress={onClose} />
    </Row>
  );
  return (
    <Dialog holdsInput title={t('products.conflict.title')} {...{ footer, onClose }}>
      <Text>{t('products.conflict.text')}</Text>
      <ProductChanges
        before={saved}
        after={{ ...saved, ...typed }}
        beforeLabel={t('products.conflict.saved')}
        afterLabel={t('products.conflict.yours')}
      />
      {fields ? <Text variant="caption">{t('products.conflict.followed', { fields })}</Text> : null}
    </Dialog>
  );
}
