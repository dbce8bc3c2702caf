import type { staffCallables } from '@phusa/core';
import type { Handlers } from '../functions/types';
import { listContractExposures } from './listContractExposures';
import { resolveIncident } from './resolveIncident';
import { changeRole } from './roles';
import { saveRiskSettings, saveTransferSettings } from './settings';

export const staffHandlers: Handlers<typeof staffCallables> = {
  grantRole: (context, actor, request) =>
    changeRole(context, { ...request, action: 'grantRole', actorId: actor.id }),
  removeRole: (context, actor, request) =>
    changeRole(context, { ...request, action: 'removeRole', actorId: actor.id }),
  saveRiskSettings,
  saveTransferSettings,
  resolveIncident,
  listContractExposures,
};
