import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TradeSegment } from '../../navigation/types';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import EmptyState from '../common/EmptyState';

type Props = { segment: TradeSegment };

const ICONS: Record<TradeSegment, LucideIcon> = {
  orders: ClipboardList,
  positions: Layers,
  history: Clock,
};

export default function EmptySegment({ segment }: Props): ReactElement {
  const { t } = useTranslation('trade');
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon={ICONS[segment]}
      title={t(`empty.${segment}.title`)}
      hint={t(`empty.${segment}.hint`)}
      action={{
        label: t('goToMarkets'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Markets' }),
      }}
    />
  );
}
