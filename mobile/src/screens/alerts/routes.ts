import type { AreaRoutes } from '../../navigation/types';
import InboxScreen from './InboxScreen';
import NotificationSettingsScreen from './NotificationSettingsScreen';
import PriceAlertsScreen from './PriceAlertsScreen';

export const alertRoutes: AreaRoutes = {
  Inbox: InboxScreen,
  NotificationSettings: NotificationSettingsScreen,
  PriceAlerts: PriceAlertsScreen,
};
