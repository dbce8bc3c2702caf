import { LOCALES } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SegmentedControl from '../components/common/SegmentedControl';
import { changeLocale, useLocale } from '../i18n';

export default function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('session.language')}
      values={LOCALES}
      selected={useLocale()}
      getLabel={locale => locale.toUpperCase()}
      onSelect={changeLocale}
    />
  );
}
