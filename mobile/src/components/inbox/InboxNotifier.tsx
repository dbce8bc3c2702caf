import { type InboxItem, shouldNotify } from '@phusa/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestInboxItems } from '../../api/inbox';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useContractsBySymbol } from '../../store/market';
import { useDevice } from '../../store/platform';
import { useUser } from '../../store/session';
import { useInboxMessage } from './useInboxMessage';

/** Shows each inbox item that arrives while the app runs as a system notification. */
export default function InboxNotifier(): null {
  const { t } = useTranslation('inbox');
  const navigation = useRootNavigation();
  const { notifications, crashReporter } = useDevice();
  const preferences = useUser().notifications;
  const contracts = useContractsBySymbol();
  const getMessage = useInboxMessage();
  const items = useLatestInboxItems();
  const knownIds = useRef<Set<string>>(null);
  const permissionRequest = useRef<Promise<boolean>>(null);

  const showItem = useEffectEvent(async (item: InboxItem) => {
    if (!shouldNotify(item, preferences)) {
      return;
    }
    // Permission is requested once per run, when there is first something to show.
    await (permissionRequest.current ??= notifications.requestPermission());
    await notifications.showNotification({
      id: item.id,
      channel: { id: 'inbox', name: t('channelName') },
      ...getMessage(item, 'symbol' in item ? contracts.get(item.symbol) : null),
    });
  });

  useEffect(() => {
    if (!items) {
      return;
    }
    const previousIds = knownIds.current;
    knownIds.current = new Set(items.map(item => item.id));
    const newItems = previousIds ? items.filter(item => !previousIds.has(item.id)) : [];
    newItems.reverse().forEach(item => showItem(item).catch(crashReporter.reportError));
  }, [items, crashReporter]);

  useEffect(
    () => notifications.addPressListener(() => navigation.navigate('Inbox')),
    [notifications, navigation],
  );

  // Signing out unmounts this, and the tray must not keep the user's trades.
  useEffect(
    () => () => {
      notifications.clearNotifications().catch(crashReporter.reportError);
    },
    [notifications, crashReporter],
  );

  return null;
}
