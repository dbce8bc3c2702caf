import { type alertCallables, createPriceAlert, getUserScopedId } from '@phusa/core';
import type { Handlers } from '../functions/types';
import { readMarket } from '../market/readMarket';
import { getAlerts } from '../store/collections';
import { retryOnConflict } from '../store/retryOnConflict';

export const alertHandlers: Handlers<typeof alertCallables> = {
  /** Repeating the id of an alert that has not fired returns that alert. */
  createAlert: ({ db, clock }, user, request) =>
    retryOnConflict(async () => {
      const alertRef = getAlerts(db).doc(getUserScopedId(user.id, request.id));
      const [snapshot, countSnapshot, market] = await Promise.all([
        alertRef.get(),
        getAlerts(db).where('userId', '==', user.id).count().get(),
        readMarket(db, [request.symbol]),
      ]);
      const storedAlert = snapshot.data();
      if (storedAlert) {
        return storedAlert;
      }
      const alertCount = countSnapshot.data().count;
      const alert = createPriceAlert(request, {
        userId: user.id,
        alertCount,
        market,
        now: clock.now(),
      });
      await alertRef.create(alert);
      return alert;
    }),

  async deleteAlert({ db }, user, { id }) {
    await getAlerts(db).doc(getUserScopedId(user.id, id)).delete();
  },
};
