import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/network';
import EmptyState from './EmptyState';
import Skeleton, { type SkeletonProps } from './Skeleton';

type Props = SkeletonProps & {
  /** A stream or a query that has no data yet. */
  source: { isError: boolean; refetch: () => unknown };
};

/** Stands where data is missing, and says why: offline, failed or still loading. */
export default function PendingState({ source, ...skeletonProps }: Props): ReactElement {
  const { t } = useTranslation('common');
  if (!useIsOnline()) {
    return <EmptyState icon={WifiOff} title={t('offline.title')} hint={t('offline.hint')} />;
  }
  if (source.isError) {
    const action = { label: t('retry'), onPress: source.refetch };
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('loadFailed.title')}
        hint={t('loadFailed.hint')}
        action={action}
      />
    );
  }
  return <Skeleton {...skeletonProps} />;
}
