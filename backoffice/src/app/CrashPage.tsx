import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { getButtonClasses } from '../components/common/Button';
import StandalonePage from './StandalonePage';

export default function CrashPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <StandalonePage title={t('crash.title')}>
      <p className="text-secondary">{t('crash.hint')}</p>
      <Link to="/" className={getButtonClasses('primary')}>
        {t('crash.action')}
      </Link>
    </StandalonePage>
  );
}
