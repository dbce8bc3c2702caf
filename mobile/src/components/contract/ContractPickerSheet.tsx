import type { Contract } from '@phusa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import SearchField from '../common/SearchField';
import Sheet from '../common/Sheet';
import MarketBrowser from '../markets/MarketBrowser';

type Props = {
  onSelect: (contract: Contract) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
};

export default function ContractPickerSheet({ onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation('markets');
  const [query, setQuery] = useState('');

  function selectContract(contract: Contract): void {
    onSelect(contract);
    onClose();
  }

  return (
    <Sheet title={t('chooseContract')} isFullHeight onClose={onClose}>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <MarketBrowser query={query} onSelect={selectContract} />
    </Sheet>
  );
}
