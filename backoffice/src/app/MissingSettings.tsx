import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import StandalonePage from './StandalonePage';

export default function MissingSettings({ names }: { names: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <StandalonePage title={t('missingSettings.title')}>
      <p className="text-secondary">{t('missingSettings.hint')}</p>
      <ul className="font-mono text-caution">
        {names.map(name => (
          <li key={name}>{name}</li>
        ))}
      </ul>
    </StandalonePage>
  );
}
