import type { Handler } from '../functions/types';
import { assertUnchanged } from '../staff/assertUnchanged';
import { getCalendar } from './collections';
import { requireStatusChange } from './publication';
import { saveAudited } from './saveAudited';

export const saveCalendarEntry: Handler<'saveCalendarEntry'> = async (
  context,
  analyst,
  { expected = null, ...entry },
) => {
  await saveAudited(
    context,
    { actorId: analyst.id, action: 'saveCalendarEntry' },
    getCalendar(context.db).doc(entry.id),
    stored => {
      assertUnchanged(stored, expected);
      return { ...entry, status: stored?.status ?? 'Draft' };
    },
  );
};

export const setCalendarEntryStatus: Handler<'setCalendarEntryStatus'> = async (
  context,
  analyst,
  { id, status },
) => {
  await saveAudited(
    context,
    { actorId: analyst.id, action: 'setCalendarEntryStatus' },
    getCalendar(context.db).doc(id),
    stored => ({
      ...requireStatusChange(stored, status),
      status,
    }),
  );
};
