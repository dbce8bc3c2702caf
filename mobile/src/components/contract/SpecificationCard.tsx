import { type Contract, getPriceDecimals } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import { useContractSizeText } from './useContractSizeText';
import { useUnitFormatter } from './useUnitFormatter';

type Props = { contract: Contract };

export default function SpecificationCard({ contract }: Props): ReactElement {
  const { t } = useTranslation('contract', { keyPrefix: 'specification' });
  const { formatDate, formatNumber, formatPrice, formatVnd } = useFormatters();
  const formatUnit = useUnitFormatter();
  const contractSize = useContractSizeText(contract);
  const { currency, exchangeRate } = contract;
  const formatExactNumber = (value: number): string =>
    formatNumber(value, { decimals: getPriceDecimals(value) });
  return (
    <Card title={t('title')} testID="specification">
      <FactRow label={t('exchange')} value={contract.exchange} />
      <FactRow label={t('contractSize')} term="lot" value={contractSize} />
      <FactRow
        label={t('tickSize')}
        term="tick"
        value={`${formatPrice(1, contract.tickSize)} ${formatUnit(contract.quoteUnit)}`}
      />
      <FactRow label={t('tickValue')} term="tick" value={formatVnd(contract.tickValueVnd)} />
      <FactRow
        label={t('initialMargin')}
        term="margin"
        value={formatVnd(contract.initialMarginVnd)}
      />
      <FactRow
        label={t('maintenanceMargin')}
        term="maintenanceMargin"
        value={formatVnd(contract.maintenanceMarginVnd)}
      />
      <FactRow label={t('fee')} value={formatVnd(contract.feePerLotVnd)} />
      <FactRow label={t('overnightFee')} value={t('noFee')} />
      <FactRow
        label={t('exchangeRate', { currency, date: formatDate(exchangeRate.date) })}
        value={`${formatExactNumber(exchangeRate.vndPerUnit)}\u00a0₫`}
      />
    </Card>
  );
}
