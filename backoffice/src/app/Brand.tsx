import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import brandMarkUrl from '../assets/brandMark.svg';

export default function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <p className="flex items-baseline gap-2">
      <img src={brandMarkUrl} alt="" className="-ml-1 size-7 self-center" />
      <span className="text-xl font-semibold">Phusa</span>
      <span className="text-secondary">{t('session.product')}</span>
    </p>
  );
}
