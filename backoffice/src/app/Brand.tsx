import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function Brand(): ReactElement {
  const { t } = useTranslation();
  return (
    <p className="flex items-baseline gap-2">
      <span className="text-xl font-semibold text-gold">Phusa</span>
      <span className="text-secondary">{t('session.product')}</span>
    </p>
  );
}
