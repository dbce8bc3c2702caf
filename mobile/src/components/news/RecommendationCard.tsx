import type { Recommendation } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import type { TicketParams } from '../../navigation/types';
import { useContract } from '../../store/market';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import PendingState from '../common/PendingState';
import Tag from '../common/Tag';

type Props = { recommendation: Recommendation; onOpenTicket: (ticket: TicketParams) => void };

export default function RecommendationCard({ recommendation, onOpenTicket }: Props): ReactElement {
  const { symbol, side, entry, stop, target, validUntil } = recommendation;
  const { t } = useTranslation(['news', 'common']);
  const { formatPrice, formatDateTime, formatContractName } = useFormatters();
  const contractState = useContract(symbol);
  const contract = contractState.data;
  if (!contract) {
    return <PendingState source={contractState} rowCount={2} />;
  }
  const isExpired = Date.now() > validUntil || contract.status === 'Closed';
  return (
    <Card
      title={t('recommendation.title')}
      gap="sm"
      action={isExpired ? <Tag label={t('recommendation.expired')} tone="caution" /> : null}
    >
      <View>
        <FactRow
          label={formatContractName(contract)}
          value={t(`common:sides.${side}`)}
          tone={side === 'Buy' ? 'up' : 'down'}
        />
        <FactRow label={t('recommendation.entry')} value={formatPrice(entry, contract.tickSize)} />
        <FactRow
          label={t('recommendation.stop')}
          term="stopLoss"
          value={formatPrice(stop, contract.tickSize)}
        />
        <FactRow
          label={t('recommendation.target')}
          term="takeProfit"
          value={formatPrice(target, contract.tickSize)}
        />
        <FactRow label={t('recommendation.validUntil')} value={formatDateTime(validUntil)} />
      </View>
      <AppText variant="caption" tone="secondary">
        {t('recommendation.disclaimer')}
      </AppText>
      {isExpired ? null : (
        <Button
          label={t('recommendation.openTicket')}
          onPress={() =>
            onOpenTicket({
              symbol,
              side,
              type: 'Limit',
              price: entry,
              stopLoss: stop,
              takeProfit: target,
            })
          }
        />
      )}
    </Card>
  );
}
