import { type Contract, getVietnamDate } from '@phusa/core';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListedContracts } from '../../api/market';
import { writeWorkbook } from '../../catalogue/writeWorkbook';
import Button from '../../components/common/Button';

export default function DownloadButtons(): ReactElement {
  const { t } = useTranslation();
  const { data: contracts = [] } = useListedContracts();
  return (
    <>
      <Button icon={Download} onClick={() => downloadWorkbook([], 'template')}>
        {t('import.template')}
      </Button>
      <Button
        icon={Download}
        disabled={contracts.length === 0}
        onClick={() => downloadWorkbook(contracts, getVietnamDate(Date.now()))}
      >
        {t('import.export')}
      </Button>
    </>
  );
}

async function downloadWorkbook(contracts: Contract[], nameSuffix: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await writeWorkbook(contracts));
  link.download = `phusa-contracts-${nameSuffix}.xlsx`;
  link.click();
  URL.revokeObjectURL(link.href);
}
