import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import LabelledLine, { type PriceLineProps } from './LabelledLine';
import LineTag from './LineTag';

export default function AlertLine({ contract, ...placement }: PriceLineProps): ReactElement {
  const { t } = useTranslation('chart');
  const priceText = useFormatters().formatPrice(placement.price, contract.tickSize);
  return (
    <LabelledLine tone="secondary" priceText={priceText} {...placement}>
      <LineTag tone="secondary" icon={Bell} title={t('lines.alert')}>
        {priceText}
      </LineTag>
    </LabelledLine>
  );
}
