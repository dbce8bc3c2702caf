import { type Locale, LOCALES } from '@phusa/core';
import { useMutation } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../store/session';
import ErrorNotice from '../common/ErrorNotice';
import ListRow from '../common/ListRow';
import RadioRow from '../common/RadioRow';
import Sheet from '../common/Sheet';

/** Each language is named in itself, so a user can find it from any other. */
const LANGUAGE_NAMES: Record<Locale, string> = { vi: 'Tiếng Việt', en: 'English' };

export default function LanguageRow(): ReactElement {
  const { t } = useTranslation('account');
  const { user, updatePreferences } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const update = useMutation({ mutationFn: (locale: Locale) => updatePreferences({ locale }) });

  function selectLocale(locale: Locale): void {
    setIsOpen(false);
    update.mutate(locale);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        label={t('language')}
        value={LANGUAGE_NAMES[user.locale]}
        onPress={() => setIsOpen(true)}
      />
      <ErrorNotice error={update.error} />
      {isOpen ? (
        <Sheet title={t('language')} onClose={() => setIsOpen(false)}>
          {LOCALES.map(locale => (
            <RadioRow
              key={locale}
              label={LANGUAGE_NAMES[locale]}
              isSelected={locale === user.locale}
              onPress={() => selectLocale(locale)}
            />
          ))}
        </Sheet>
      ) : null}
    </>
  );
}
