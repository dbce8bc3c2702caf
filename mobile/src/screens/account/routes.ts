import type { AreaRoutes } from '../../navigation/types';
import DepositScreen from './DepositScreen';
import StatementScreen from './StatementScreen';
import TransfersScreen from './TransfersScreen';
import WithdrawScreen from './WithdrawScreen';

export const accountRoutes = {
  Deposit: DepositScreen,
  Withdraw: WithdrawScreen,
  Transfers: TransfersScreen,
  Statement: StatementScreen,
} satisfies AreaRoutes;
