import { Refusal } from '@phusa/core';
import type { Handler } from '../functions/types';
import { getIncidents } from '../store/collections';
import { writeAuditEntry } from './audit';

export const resolveIncident: Handler<'resolveIncident'> = (context, actor, { id, note }) =>
  context.db.runTransaction(async transaction => {
    const incidentRef = getIncidents(context.db).doc(id);
    const incident = (await transaction.get(incidentRef)).data();
    if (!incident) {
      throw new Refusal('NotFound');
    }
    if (incident.isResolved) {
      throw new Refusal('AlreadyHandled');
    }
    transaction.update(incidentRef, { isResolved: true });
    writeAuditEntry(context, transaction, {
      actorId: actor.id,
      action: 'resolveIncident',
      target: incidentRef.path,
      before: { isResolved: false },
      after: { isResolved: true, note },
    });
  });
