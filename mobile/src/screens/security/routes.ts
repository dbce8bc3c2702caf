import type { AreaRoutes } from '../../navigation/types';
import AddBankLinkScreen from './AddBankLinkScreen';
import BankLinksScreen from './BankLinksScreen';
import ChangePinScreen from './ChangePinScreen';
import CloseAccountScreen from './CloseAccountScreen';
import SecurityScreen from './SecurityScreen';

export const securityRoutes = {
  AddBankLink: AddBankLinkScreen,
  BankLinks: BankLinksScreen,
  ChangePin: ChangePinScreen,
  CloseAccount: CloseAccountScreen,
  Security: SecurityScreen,
} satisfies AreaRoutes;
