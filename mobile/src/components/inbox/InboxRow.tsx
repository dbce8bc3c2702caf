import type { InboxItem } from '@phusa/core';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useContract } from '../../store/market';
import { type AccentTone, spacing } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconDisc from '../common/IconDisc';
import Row from '../common/Row';
import Tag from '../common/Tag';
import Touchable from '../common/Touchable';
import { useInboxMessage } from './useInboxMessage';

type Props = { item: InboxItem; isUnread: boolean; onPress: () => void };

const ICONS: Record<InboxItem['kind'], { glyph: LucideIcon; tone: AccentTone | 'secondary' }> = {
  OrderFilled: { glyph: Check, tone: 'up' },
  OrderRejected: { glyph: X, tone: 'down' },
  OrderCancelled: { glyph: X, tone: 'secondary' },
  OrderShrunk: { glyph: Minus, tone: 'secondary' },
  AmendRejected: { glyph: X, tone: 'caution' },
  CancelRejected: { glyph: X, tone: 'caution' },
  ForcedClose: { glyph: TriangleAlert, tone: 'down' },
  PriceAlert: { glyph: BellRing, tone: 'gold' },
  MarginCall: { glyph: TriangleAlert, tone: 'down' },
  ExpiryWarning: { glyph: CalendarClock, tone: 'caution' },
};

export default function InboxRow({ item, isUnread, onPress }: Props): ReactElement {
  const { t } = useTranslation('inbox');
  const { formatDateTime } = useFormatters();
  const message = useInboxMessage()(item);
  return (
    <Touchable testID="inbox-item" onPress={onPress}>
      <Card style={styles.card}>
        <IconDisc size={34} {...ICONS[item.kind]} />
        <View style={styles.text}>
          <Row isSpread isWrapping>
            <AppText weight="semibold">{message.title}</AppText>
            {isUnread ? <Tag tone="gold" label={t('unread')} /> : null}
          </Row>
          <AppText variant="label" weight="regular" tone="secondary">
            {'symbol' in item ? <ContractBody item={item} /> : message.body}
          </AppText>
          <AppText variant="micro" tone="faint">
            {formatDateTime(item.createdAt)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

function ContractBody({ item }: { item: InboxItem & { symbol: string } }): ReactNode {
  return useInboxMessage()(item, useContract(item.symbol).data).body;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
