import { DEFAULT_NEW_BANK_LINK_WAIT_HOURS, type TransferSettings } from '@phusa/core';

export const SAMPLE_TRANSFER_SETTINGS: TransferSettings = {
  designatedBank: {
    bankCode: '970416',
    accountNumber: '0000000000',
    holderName: 'CONG TY MAU PHUSA',
  },
  newBankLinkWaitHours: DEFAULT_NEW_BANK_LINK_WAIT_HOURS,
};
