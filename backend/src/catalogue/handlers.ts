import type { catalogueCallables } from '@phusa/core';
import type { Handlers } from '../functions/types';
import { saveContracts } from './saveContracts';
import { setContractStatus } from './setContractStatus';
import { setExchangeRate } from './setExchangeRate';

export const catalogueHandlers: Handlers<typeof catalogueCallables> = {
  saveContracts,
  setContractStatus,
  setExchangeRate,
};
