import { type Contract, type ContractStatus, foldText } from '@phusa/core';
import { CalendarOff, Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mapLoadable } from '../../api/loadable';
import { useClosedContracts, useListedContracts } from '../../api/market';
import { useLocalPages } from '../../api/paging';
import Captioned from '../../components/common/Captioned';
import ListPage from '../../components/common/ListPage';
import SegmentedControl from '../../components/common/SegmentedControl';
import Tag from '../../components/common/Tag';
import type { Tone } from '../../components/common/tones';
import DialogButton from '../../components/dialog/DialogButton';
import { CONTROL_CLASSES } from '../../components/form/Field';
import ContractName from '../../components/values/ContractName';
import Money from '../../components/values/Money';
import { formatDateTime } from '../../utils/vietnamTime';
import ContractActions from './ContractActions';
import ContractDialog from './ContractDialog';
import HolidayDialog from './HolidayDialog';

const SCOPES = ['listed', 'closed'] as const;

const STATUS_TONES: Record<ContractStatus, Tone> = {
  Open: 'positive',
  Halted: 'caution',
  Closed: 'neutral',
};

export default function ContractsPage(): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('listed');
  const [searchText, setSearchText] = useState('');
  const listedContracts = useListedContracts();
  const matches = useLocalPages(
    mapLoadable(listedContracts, contracts =>
      contracts.filter(contract => matchesSearch(contract, searchText)),
    ),
  );
  const closedContracts = useClosedContracts();

  const actions = (
    <>
      <DialogButton
        icon={CalendarOff}
        disabled={!listedContracts.data?.length}
        dialog={<HolidayDialog contracts={listedContracts.data ?? []} />}
      >
        {t('contracts.holiday')}
      </DialogButton>
      <DialogButton kind="primary" icon={Plus} dialog={<ContractDialog contract={null} />}>
        {t('contracts.add')}
      </DialogButton>
    </>
  );
  const filters = (
    <>
      <SegmentedControl
        label={t('common.status')}
        values={SCOPES}
        selected={scope}
        getLabel={value => t(`contracts.scopes.${value}`)}
        onSelect={setScope}
      />
      {scope === 'listed' ? (
        <input
          type="search"
          aria-label={t('contracts.search')}
          placeholder={t('contracts.search')}
          value={searchText}
          onChange={event => setSearchText(event.target.value)}
          className={`max-w-xs ${CONTROL_CLASSES}`}
        />
      ) : null}
    </>
  );

  return (
    <ListPage
      section="contracts"
      actions={actions}
      filters={filters}
      list={scope === 'listed' ? matches : closedContracts}
      getKey={contract => contract.symbol}
      columns={[
        { header: t('common.contract'), render: contract => <ContractName terms={contract} /> },
        {
          header: t('common.status'),
          render: ({ status }) => (
            <Tag tone={STATUS_TONES[status]}>{t(`contracts.statuses.${status}`)}</Tag>
          ),
        },
        {
          header: t('contracts.closeBy'),
          render: ({ longCloseBy, shortCloseBy }) => (
            <Captioned caption={formatDateTime(shortCloseBy)}>
              {formatDateTime(longCloseBy)}
            </Captioned>
          ),
        },
        {
          header: t('contracts.margins'),
          isNumeric: true,
          render: contract => (
            <Captioned caption={<Money amountVnd={contract.maintenanceMarginVnd} />}>
              <Money amountVnd={contract.initialMarginVnd} />
            </Captioned>
          ),
        },
        {
          header: t('contracts.fee'),
          isNumeric: true,
          render: contract => <Money amountVnd={contract.feePerLotVnd} />,
        },
      ]}
      renderActions={contract => <ContractActions contract={contract} />}
    />
  );
}

function matchesSearch({ symbol, name, nameVi, exchange }: Contract, searchText: string): boolean {
  return [symbol, name, nameVi, exchange].some(text =>
    foldText(text).includes(foldText(searchText)),
  );
}
