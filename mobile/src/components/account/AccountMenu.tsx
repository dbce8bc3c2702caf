import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Calculator from 'lucide-react-native/icons/calculator';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import LanguageRow from './LanguageRow';
import SignOutRow from './SignOutRow';

const ROUTE_ICONS = {
  MarginCalculator: Calculator,
  PriceAlerts: BellRing,
  BankLinks: Landmark,
  Security: ShieldCheck,
  NotificationSettings: Bell,
};

export default function AccountMenu(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <Card title={t('tools')}>
        <RouteRow route="MarginCalculator" />
        <RouteRow route="PriceAlerts" />
      </Card>
      <Card title={t('settings')}>
        <RouteRow route="BankLinks" />
        <RouteRow route="Security" />
        <RouteRow route="NotificationSettings" />
        <LanguageRow />
        <SignOutRow />
      </Card>
    </>
  );
}

function RouteRow({ route }: { route: keyof typeof ROUTE_ICONS }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon={ROUTE_ICONS[route]}
      label={t(`routes.${route}`)}
      onPress={() => navigation.navigate(route)}
    />
  );
}
