import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changedLines, unseenChanges, withChangesSeen } from '#domain/carts.js';
import { formatRupees } from '#domain/money.js';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { changeCart } from '../../storage/carts';

// The notice is pinned to the foot, so anything longer is read in a dialog.
const SHORT_NAME = 60;

function describeChanges(t, line) {
  const sentences = unseenChanges(line).map(({ field, from, to }) => {
    const format = field === 'unitPricePaise' ? formatRupees : String;
    return t(`shop.changes.${field}`, { from: format(from), to: format(to) });
  });
  return sentences.join(' ');
}

/** The notice that holds back the order until the salon has seen each change of price or stock. */
export function CartChanges({ cart }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const lines = changedLines(cart);
  if (lines.length === 0) return null;

  function markSeen() {
    setIsOpen(false);
    changeCart(cart.wholesalerId, withChangesSeen);
  }
  const seen = { label: t('shop.changes.seen'), onPress: markSeen };
  if (lines.length === 1 && lines[0].name.length <= SHORT_NAME) {
    return (
      <Notice tone="amber" title={lines[0].name} text={describeChanges(t, lines[0])}>
        <Button look="secondary" {...seen} />
      </Notice>
    );
  }
  const title = t('shop.changes.title', { count: lines.length });
  return (
    <>
      <Notice tone="amber" title={title}>
        <Button look="secondary" label={t('shop.changes.review')} onPress={() => setIsOpen(true)} />
      </Notice>
      {isOpen && (
        <Dialog title={title} onClose={() => setIsOpen(false)} footer={<Button {...seen} />}>
          {lines.map(line => (
            <Stack key={line.offerId} gap="none">
              <Text variant="strong">{line.name}</Text>
              <Text>{describeChanges(t, line)}</Text>
            </Stack>
          ))}
        </Dialog>
      )}
    </>
  );
}
