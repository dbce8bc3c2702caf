import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Row from '../common/Row';

type Props = { priceLabel: string };

export default function BookHeader({ priceLabel }: Props): ReactElement {
  const { t } = useTranslation('contract');
  return (
    <Row isSpread isWrapping gap="xs" style={styles.header}>
      <AppText variant="micro" tone="faint">
        {priceLabel}
      </AppText>
      <AppText variant="micro" tone="faint">
        {t('book.lots')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.xs },
});
