import { type ContractExposure, formatNumber, SECOND_MS } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalPages } from '../../api/paging';
import { useCallableQuery } from '../../api/useCallable';
import Card from '../../components/common/Card';
import PagedTable from '../../components/common/PagedTable';
import { useLocale } from '../../i18n';

const REFRESH_SECONDS = 30;
const COUNTS = ['accountCount', 'longQty', 'shortQty'] as const;

export default function ExposureCard(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const exposures = useCallableQuery('listContractExposures', {}, REFRESH_SECONDS * SECOND_MS);
  return (
    <Card
      title={t('risk.exposure')}
      description={t('risk.exposureHint', { seconds: REFRESH_SECONDS })}
    >
      <PagedTable
        label={t('risk.exposure')}
        list={useLocalPages(exposures)}
        getKey={exposure => exposure.symbol}
        emptyTitle={t('risk.noPositions')}
        emptyHint={t('risk.noExposureHint')}
        columns={[
          { header: t('common.contract'), render: ({ symbol }) => <b>{symbol}</b> },
          ...COUNTS.map(name => ({
            header: t(`risk.${name}`),
            isNumeric: true,
            render: (exposure: ContractExposure) => formatNumber(exposure[name], locale),
          })),
          {
            header: t('figures.netQty'),
            isNumeric: true,
            render: ({ longQty, shortQty }) =>
              formatNumber(longQty - shortQty, locale, { isSigned: true }),
          },
        ]}
      />
    </Card>
  );
}
