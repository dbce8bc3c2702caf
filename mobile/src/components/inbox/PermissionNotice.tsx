import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../store/platform';
import Notice from '../common/Notice';

/** Shown while the system blocks notifications. After a denial it links to the system settings. */
export default function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const { notifications } = useDevice();
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: notifications.hasPermission,
    networkMode: 'always',
  });
  const request = useMutation({
    mutationFn: notifications.requestPermission,
    onSettled: () => refetch(),
  });

  const action = request.isIdle
    ? { label: t('settings.allow'), onPress: request.mutate }
    : { label: t('settings.openSystemSettings'), onPress: notifications.openSettings };
  return hasPermission === false ? (
    <Notice
      title={t('settings.blockedTitle')}
      message={t('settings.blockedHint')}
      action={action}
    />
  ) : null;
}
