import { formatDeliveryMonth, getDeliveryMonth, type ListingTerms } from '@phusa/core';
import type { ReactElement } from 'react';
import { useLocale } from '../../i18n';
import Captioned from '../common/Captioned';

export default function ContractName({ terms }: { terms: ListingTerms }): ReactElement {
  const name = useLocale() === 'vi' ? terms.nameVi : terms.name;
  return (
    <Captioned
      caption={`${name} ${formatDeliveryMonth(getDeliveryMonth(terms))} · ${terms.exchange}`}
    >
      <b>{terms.symbol}</b>
    </Captioned>
  );
}
