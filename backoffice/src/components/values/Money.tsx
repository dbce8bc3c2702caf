import { formatVnd, type Vnd } from '@phusa/core';
import type { ReactElement } from 'react';
import { useLocale } from '../../i18n';

type Props = { amountVnd: Vnd | null | undefined; isSigned?: boolean };

export default function Money({ amountVnd = null, isSigned }: Props): ReactElement {
  const signClass = Number(amountVnd) < 0 ? 'text-down' : 'text-up';
  return (
    <span className={isSigned && amountVnd ? signClass : undefined}>
      {formatVnd(amountVnd, useLocale(), { isSigned })}
    </span>
  );
}
