import { TriangleAlert, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../api/loadable';
import { useIsOnline } from '../../utils/useIsOnline';
import Button from './Button';
import EmptyState from './EmptyState';

type Props<Value> = { source: Loadable<Value>; children: (value: Value) => ReactNode };

/** Renders `children` with the data of `source`, or its loading, offline or error state. */
export default function Loaded<Value>({ source, children }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (source.data !== undefined && !source.error) {
    return children(source.data);
  }
  if (!isOnline) {
    return <EmptyState icon={WifiOff} title={t('offline.title')} hint={t('offline.hint')} />;
  }
  if (source.error) {
    return (
      <EmptyState icon={TriangleAlert} title={t('loadFailed.title')} hint={t('loadFailed.hint')}>
        <Button onClick={() => source.refetch()}>{t('common.retry')}</Button>
      </EmptyState>
    );
  }
  return (
    <div
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex flex-col gap-3 *:h-9 *:rounded-md *:bg-main/8 motion-safe:animate-pulse"
    >
      <div />
      <div />
      <div className="w-2/3" />
    </div>
  );
}
