import type { CallableName } from '@phusa/core';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import type { Handler } from '../functions/types';
import { getRiskSettingsRef, getTransferSettingsRef } from '../store/settings';
import { assertUnchanged } from './assertUnchanged';
import { writeAuditEntry } from './audit';

type SettingsEdit<Settings> = {
  actorId: string;
  action: CallableName;
  before: Settings | null;
  after: Settings;
};

export const saveRiskSettings: Handler<'saveRiskSettings'> = (context, actor, request) =>
  replaceSettings(context, getRiskSettingsRef(context.db), {
    actorId: actor.id,
    action: 'saveRiskSettings',
    before: request.expected,
    after: {
      warningRatio: request.warningPct / 100,
      liquidationRatio: request.liquidationPct / 100,
    },
  });

export const saveTransferSettings: Handler<'saveTransferSettings'> = (
  context,
  actor,
  { expected, newBankLinkWaitHours, ...designatedBank },
) =>
  replaceSettings(context, getTransferSettingsRef(context.db), {
    actorId: actor.id,
    action: 'saveTransferSettings',
    before: expected,
    after: { designatedBank, newBankLinkWaitHours },
  });

function replaceSettings<Settings extends object>(
  context: BackendContext,
  settingsRef: DocumentReference<Settings>,
  edit: SettingsEdit<Settings>,
): Promise<void> {
  return context.db.runTransaction(async transaction => {
    assertUnchanged((await transaction.get(settingsRef)).data(), edit.before);
    transaction.set(settingsRef, edit.after);
    writeAuditEntry(context, transaction, { ...edit, target: settingsRef.path });
  });
}
