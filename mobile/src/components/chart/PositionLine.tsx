import { type Exposure, getMarkPrice, getUnrealisedPnl } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuote } from '../../store/market';
import { getSignTone } from '../../theme';
import AppText from '../common/AppText';
import LabelledLine, { type PriceLineProps } from './LabelledLine';
import LineTag from './LineTag';

type Props = PriceLineProps & { position: Exposure };

export default function PositionLine({ contract, position, ...placement }: Props): ReactElement {
  const { t } = useTranslation('chart');
  const { formatPrice } = useFormatters();
  const { netQty, avgPrice } = position;
  const title = t(netQty > 0 ? 'lines.long' : 'lines.short', { qty: Math.abs(netQty) });
  return (
    <LabelledLine tone="main" priceText={formatPrice(avgPrice, contract.tickSize)} {...placement}>
      <LineTag tone="main" title={title}>
        <UnrealisedPnl contract={contract} position={position} />
      </LineTag>
    </LabelledLine>
  );
}

function UnrealisedPnl({ contract, position }: Pick<Props, 'contract' | 'position'>): ReactElement {
  const { formatVnd } = useFormatters();
  const markPrice = getMarkPrice(useQuote(contract.symbol));
  const pnlVnd = markPrice === null ? null : getUnrealisedPnl(position, markPrice, contract);
  return (
    <AppText variant="micro" weight="semibold" tone={getSignTone(pnlVnd)}>
      {formatVnd(pnlVnd, { isSigned: true })}
    </AppText>
  );
}
