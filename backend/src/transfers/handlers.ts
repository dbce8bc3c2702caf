import type { transferCallables } from '@phusa/core';
import type { Endpoint, Handlers } from '../functions/types';
import { exportStatement } from '../statements/exportStatement';
import { getStatement } from '../statements/getStatement';
import { listStatementLines } from '../statements/statementLines';
import { handleBankFeed } from './bankFeed';
import { getDepositInfo } from './getDepositInfo';
import { advanceWithdrawal, revealPayoutAccount } from './payWithdrawals';
import {
  cancelWithdrawal,
  confirmWithdrawal,
  getWithdrawalTerms,
  requestWithdrawalOtp,
} from './requestWithdrawals';
import { assignDeposit, confirmDeposit, dismissDeposit, returnDeposit } from './reviewDeposits';

export const transferHandlers: Handlers<typeof transferCallables> = {
  getDepositInfo,
  getWithdrawalTerms,
  requestWithdrawalOtp,
  confirmWithdrawal,
  cancelWithdrawal,
  confirmDeposit,
  assignDeposit,
  returnDeposit,
  dismissDeposit,
  advanceWithdrawal,
  revealPayoutAccount,
  getStatement,
  listStatementLines,
  exportStatement,
};

export const transferEndpoints: Record<string, Endpoint> = { bankFeed: handleBankFeed };
