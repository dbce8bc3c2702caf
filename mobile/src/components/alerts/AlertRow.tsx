import { getMarkPrice, MISSING_VALUE, type PriceAlert, type Ticks } from '@phusa/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCallable } from '../../api/useCallable';
import { useFormatters } from '../../i18n/useFormatters';
import { useContract, useQuote } from '../../store/market';
import { useIsOnline } from '../../store/network';
import { spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ErrorNotice from '../common/ErrorNotice';
import IconButton from '../common/IconButton';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';

type Props = { alert: PriceAlert };

const ICONS = {
  Above: { glyph: TrendingUp, tone: 'up' },
  Below: { glyph: TrendingDown, tone: 'down' },
} as const;

export default function AlertRow({ alert }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatContractName, formatPrice } = useFormatters();
  const { id, symbol, direction } = alert;
  const contract = useContract(symbol).data;
  const markPrice = getMarkPrice(useQuote(symbol));
  const isOnline = useIsOnline();
  const deleteAlert = useCallable('deleteAlert');
  const formatTicks = (ticks: Ticks | null): string =>
    contract ? formatPrice(ticks, contract.tickSize) : MISSING_VALUE;
  const price = formatTicks(alert.price);

  return (
    <Card testID="price-alert" gap="sm" style={styles.card}>
      <Row gap="md">
        <IconDisc size={34} {...ICONS[direction]} />
        <View style={styles.text}>
          <Row isWrapping>
            <AppText weight="semibold">{t(`directions.${direction}`, { price })}</AppText>
            <AppText variant="caption" tone="secondary">
              {t('currentPrice', { price: formatTicks(markPrice) })}
            </AppText>
          </Row>
          <AppText variant="caption" tone="secondary">
            {contract ? `${symbol} · ${formatContractName(contract)}` : symbol}
          </AppText>
        </View>
        <IconButton
          icon={Trash2}
          tone="secondary"
          label={t('delete', { symbol, price })}
          isDisabled={!isOnline || deleteAlert.isPending}
          onPress={() => deleteAlert.mutate({ id })}
        />
      </Row>
      <ErrorNotice error={deleteAlert.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.xs },
  text: { flex: 1 },
});
