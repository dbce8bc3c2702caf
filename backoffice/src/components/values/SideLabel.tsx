import type { Side } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export default function SideLabel({ side }: { side: Side }): ReactElement {
  const { t } = useTranslation();
  return (
    <span className={`font-semibold ${side === 'Buy' ? 'text-up' : 'text-down'}`}>
      {t(`sides.${side}`)}
    </span>
  );
}
