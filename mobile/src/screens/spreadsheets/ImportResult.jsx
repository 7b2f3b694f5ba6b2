import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { goToTab } from '../../navigation/goToTab';

const TAB_OF_KIND = { products: 'BrandHome', offers: 'Inventory' };

export function ImportResult({ preview: { kind, fileName }, outcome: { counts, submitted } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lines = [
    ['actions.create', counts.create],
    ['actions.update', counts.update],
    ['actions.unchanged', counts.unchanged],
    ['result.skipped', counts.error],
    ['result.submitted', submitted],
  ].filter(([, count]) => count > 0);
  const footer = (
    <>
      <Button
        label={t(`spreadsheets.${kind}.next`)}
        onPress={() => goToTab(navigation, TAB_OF_KIND[kind])}
      />
      <Button
        look="quiet"
        label={t('spreadsheets.result.another')}
        onPress={() => navigation.popTo('Spreadsheets')}
      />
    </>
  );
  return (
    <Screen title={t('spreadsheets.title')} subtitle={fileName} footer={footer}>
      <EmptyState
        icon="check-circle-outline"
        title={t('spreadsheets.result.title')}
        text={kind === 'products' ? t('spreadsheets.result.reviewFirst') : undefined}
      />
      <Section>
        {lines.map(([key, count]) => (
          <Row key={key} between>
            <Text>{t(`spreadsheets.${key}`)}</Text>
            <Text variant="heading">{count}</Text>
          </Row>
        ))}
      </Section>
    </Screen>
  );
}
