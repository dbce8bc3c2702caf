import type { Contract } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import Tag from '../common/Tag';
import { useExpiryCountdown } from './useExpiryCountdown';

type Props = { contract: Contract };

export default function ExpiryCard({ contract }: Props): ReactElement {
  const { t } = useTranslation('contract', { keyPrefix: 'expiry' });
  const { formatDate, formatDateTime } = useFormatters();
  const { label, isNear } = useExpiryCountdown(contract);
  return (
    <Card title={t('title')} action={<Tag label={label} tone={isNear ? 'caution' : 'secondary'} />}>
      <FactRow
        label={t('longCloseBy')}
        term="expiry"
        value={formatDateTime(contract.longCloseBy)}
      />
      <FactRow
        label={t('shortCloseBy')}
        term="expiry"
        value={formatDateTime(contract.shortCloseBy)}
      />
      <FactRow label={t('lastTradingDay')} value={formatDate(contract.expiry)} />
    </Card>
  );
}
