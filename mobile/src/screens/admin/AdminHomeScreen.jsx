import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useQueueCounts } from '../../api/businesses';
import { useCategories } from '../../api/filters';
import { useOrderCounts } from '../../api/orders';
import { Button } from '../../components/Button';
import { Card, LinkRow, Section } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { goToTab } from '../../navigation/goToTab';
import { corners, space } from '../../theme';

// The longest title fits in this, so that larger text takes one column and breaks no word.
const MIN_TILE_WIDTH = 130;

function QueueTile({ name, icon, count, onPress }) {
  const { t } = useTranslation();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <Card onPress={onPress} style={[styles.tile, { minWidth }]}>
      <Stack gap="none">
        <Text variant="heading">{t(`account.home.${name}.title`)}</Text>
        <Text variant="caption">
          {t(count === 0 ? 'account.home.clear' : `account.home.${name}.text`)}
        </Text>
      </Stack>
      <Row between>
        <IconTile icon={icon} tone={count ? 'accent' : 'neutral'} />
        <Text variant="hero" tone={count ? 'accent' : 'neutral'}>
          {count ?? '–'}
        </Text>
      </Row>
    </Card>
  );
}

export function AdminHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const queues = useQueueCounts();
  const attention = useOrderCounts().data?.attention;
  const hasNoCategories = useCategories().data?.all.length === 0;
  const opening = route => () => navigation.navigate(route);
  return (
    <Screen refresh title={t('tabs.AdminHome')} subtitle={t('account.home.subtitle')}>
      {hasNoCategories && (
        <Notice
          icon="shape-outline"
          title={t('account.home.categoriesFirst')}
          text={t('account.home.categoriesWhy')}
        >
          <Button
            label={t('account.home.addCategories')}
            onPress={() => goToTab(navigation, 'Categories')}
          />
        </Notice>
      )}
      <Loaded query={queues}>
        {({ registrations, products, deletions }) => (
          <Row wrap gap="md" style={styles.tiles}>
            <QueueTile
              name="registrations"
              icon="store-plus-outline"
              count={registrations}
              onPress={opening('Registrations')}
            />
            <QueueTile
              name="products"
              icon="bottle-tonic-outline"
              count={products}
              onPress={opening('ProductQueue')}
            />
            <QueueTile
              name="orders"
              icon="truck-alert-outline"
              count={attention}
              onPress={() => goToTab(navigation, 'Orders', { tab: 'attention' })}
            />
            <QueueTile
              name="deletions"
              icon="account-remove-outline"
              count={deletions}
              onPress={opening('Deletions')}
            />
          </Row>
        )}
      </Loaded>
      <Section>
        <LinkRow
          icon="history"
          title={t('account.home.activity.title')}
          text={t('account.home.activity.text')}
          onPress={opening('Activity')}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  // Reversed, so that a screen reader says the title before the count.
  tile: {
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.md,
    borderRadius: corners.lg,
  },
});
