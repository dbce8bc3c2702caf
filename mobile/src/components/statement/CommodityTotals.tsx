import type { CommodityResult } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { getSignTone } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';

type Props = { commodities: CommodityResult[] };

const SIGNED = { isSigned: true };

export default function CommodityTotals({ commodities }: Props): ReactElement {
  const { t } = useTranslation('statement');
  const { formatVnd, formatProductName } = useFormatters();
  return (
    <Card title={t('commodities.title')} gap="md">
      {commodities.map(result => {
        const netVnd = result.RealisedPnl + result.Fee;
        return (
          <View key={result.commodity} accessible>
            <Row isWrapping>
              <AppText variant="label" style={styles.name}>
                {formatProductName(result)}
              </AppText>
              <AppText
                variant="label"
                weight="semibold"
                tone={getSignTone(netVnd)}
                style={styles.figure}
              >
                {formatVnd(netVnd, SIGNED)}
              </AppText>
            </Row>
            <AppText variant="caption" tone="secondary">
              {t('commodities.breakdown', {
                pnl: formatVnd(result.RealisedPnl, SIGNED),
                fees: formatVnd(result.Fee),
              })}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  figure: { marginLeft: 'auto' },
});
