import { type BankLink, getBankName } from '@phusa/core';
import type { ReactElement } from 'react';
import Captioned from '../../components/common/Captioned';

type Props = { account: Pick<BankLink, 'bankCode' | 'accountNumberMasked' | 'holderName'> };

export default function MaskedAccount({ account }: Props): ReactElement {
  return (
    <Captioned caption={account.holderName}>
      {getBankName(account.bankCode)} {account.accountNumberMasked}
    </Captioned>
  );
}
