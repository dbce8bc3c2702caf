import { type Contract, DAY_MS, type MarketStatus } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuoteDetail } from '../../store/market';
import { useCurrentMinute } from '../../store/useCurrentMinute';
import { spacing, type tints } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Row from '../common/Row';
import Tag from '../common/Tag';
import DayRange from './DayRange';
import LastPrice from './LastPrice';
import { getLocalWeekday } from './localSessions';
import { useMarketStatus } from './useMarketStatus';
import { useUnitFormatter } from './useUnitFormatter';

type Props = { contract: Contract };

const STATUS_TONES: Record<MarketStatus, keyof typeof tints> = {
  Open: 'up',
  SessionClosed: 'secondary',
  Unknown: 'secondary',
  Delayed: 'caution',
  Halted: 'caution',
  Delisted: 'down',
};

export default function QuoteSummary({ contract }: Props): ReactElement {
  const { t } = useTranslation('contract');
  const formatUnit = useUnitFormatter();
  const status = useMarketStatus(contract);
  return (
    <Card gap="md">
      <Row isSpread isWrapping>
        <LastPrice contract={contract} isLarge />
        <View style={styles.session}>
          <Tag label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />
          {status === 'Open' || status === 'SessionClosed' ? (
            <NextSessionChange symbol={contract.symbol} isOpen={status === 'Open'} />
          ) : null}
          <AppText variant="caption" tone="secondary">
            {formatUnit(contract.quoteUnit)}
          </AppText>
        </View>
      </Row>
      <DayRange contract={contract} />
    </Card>
  );
}

function NextSessionChange({
  symbol,
  isOpen,
}: {
  symbol: string;
  isOpen: boolean;
}): ReactElement | null {
  const { t } = useTranslation('contract');
  const { formatDate, formatTime } = useFormatters();
  const now = useCurrentMinute();
  const changesAt = useQuoteDetail(symbol).data?.sessionChangesAt ?? null;
  if (changesAt === null || changesAt <= now) {
    return null;
  }
  const isWeekdayUnambiguous = changesAt - now < 6 * DAY_MS;
  const day = isWeekdayUnambiguous
    ? t(`weekdays.${getLocalWeekday(changesAt)}`)
    : formatDate(changesAt);
  const time = `${day} ${formatTime(changesAt)}`;
  return <AppText variant="caption">{t(isOpen ? 'closesAt' : 'opensAt', { time })}</AppText>;
}

const styles = StyleSheet.create({
  session: { flexGrow: 1, alignItems: 'flex-end', gap: spacing.xs },
});
