import type { InboxItem } from '@phusa/core';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox } from '../../api/inbox';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import InboxRow from '../../components/inbox/InboxRow';
import PagedCardList from '../../components/trade/PagedCardList';
import type { RootScreenProps, TradeSegment } from '../../navigation/types';
import { useDevice } from '../../store/platform';
import { useSession } from '../../store/session';

const TRADE_SEGMENTS: Record<Exclude<InboxItem['kind'], 'PriceAlert'>, TradeSegment> = {
  OrderFilled: 'positions',
  OrderRejected: 'history',
  OrderCancelled: 'history',
  OrderShrunk: 'orders',
  AmendRejected: 'orders',
  CancelRejected: 'orders',
  ForcedClose: 'history',
  MarginCall: 'positions',
  ExpiryWarning: 'positions',
};

export default function InboxScreen({ navigation }: RootScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation('inbox');
  const { user, updatePreferences } = useSession();
  const { crashReporter } = useDevice();
  const inbox = useInbox();
  // Items keep their unread tag for as long as the screen is open.
  const [readAtOnOpen] = useState(user.inboxReadAt);

  // The item's own timestamp is stored, because the phone's clock may be wrong.
  const newestCreatedAt = inbox.data?.[0]?.createdAt ?? 0;
  const markRead = useEffectEvent((inboxReadAt: number) => {
    if (inboxReadAt > user.inboxReadAt) {
      updatePreferences({ inboxReadAt }).catch(crashReporter.reportError);
    }
  });
  useEffect(() => markRead(newestCreatedAt), [newestCreatedAt]);

  function openItem(item: InboxItem): void {
    if (item.kind === 'PriceAlert') {
      navigation.navigate('ContractDetail', { symbol: item.symbol });
    } else {
      navigation.popTo('Tabs', { screen: 'Trade', params: { segment: TRADE_SEGMENTS[item.kind] } });
    }
  }

  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('settings.open')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title={t('title')} onBack={navigation.goBack} actions={settingsButton} />
      }
    >
      <PagedCardList
        query={inbox}
        renderItem={item => (
          <InboxRow
            item={item}
            isUnread={item.createdAt > readAtOnOpen}
            onPress={() => openItem(item)}
          />
        )}
        empty={<EmptyState icon={Inbox} title={t('empty.title')} hint={t('empty.hint')} />}
      />
    </Screen>
  );
}
