import type { NotificationPreferences } from '@phusa/core';
import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import ErrorNotice from '../../components/common/ErrorNotice';
import Icon from '../../components/common/Icon';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SwitchRow from '../../components/common/SwitchRow';
import PermissionNotice from '../../components/inbox/PermissionNotice';
import type { RootScreenProps } from '../../navigation/types';
import { useIsOnline } from '../../store/network';
import { useSession } from '../../store/session';

const TOPICS: Array<keyof NotificationPreferences> = ['orders', 'priceAlerts', 'expiry'];

export default function NotificationSettingsScreen({
  navigation,
}: RootScreenProps<'NotificationSettings'>): ReactElement {
  const { t } = useTranslation('inbox');
  const { user, updatePreferences } = useSession();
  const isOnline = useIsOnline();
  const update = useMutation({
    mutationFn: (notifications: NotificationPreferences) => updatePreferences({ notifications }),
  });
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />}>
      <PermissionNotice />
      <ErrorNotice error={update.error} />
      <Card gap="sm">
        {TOPICS.map(topic => (
          <SwitchRow
            key={topic}
            label={t(`topics.${topic}.name`)}
            hint={t(`topics.${topic}.hint`)}
            value={user.notifications[topic]}
            isDisabled={!isOnline}
            onChange={isOn => update.mutate({ ...user.notifications, [topic]: isOn })}
          />
        ))}
      </Card>
      <Card title={t('topics.risk.name')} action={<Icon glyph={Lock} size={16} />}>
        <AppText variant="caption" tone="secondary">
          {t('topics.risk.hint')}
        </AppText>
      </Card>
      <AppText variant="caption" tone="secondary">
        {t('settings.footnote')}
      </AppText>
    </Screen>
  );
}
