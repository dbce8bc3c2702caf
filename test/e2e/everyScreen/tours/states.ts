import { createTestUser } from '../../../support/users';
import { signIn } from '../../support/signIn';
import { FULL_NAME } from '../contentTexts';
import type { Tour } from '../types';

export const statesTour: Tour = {
  name: 'loading, empty, error and offline states',
  async prepare(page, locale) {
    let resumeListeners;
    const resumption = new Promise(resolve => (resumeListeners = resolve));
    await page.route(/Firestore\/Listen/, route => resumption.then(() => route.continue()));
    await signIn(page, await createTestUser({ locale, fullName: FULL_NAME }));
    return { resumeListeners };
  },
  expectedError: /net::ERR_(FAILED|INTERNET_DISCONNECTED)|Could not reach Cloud Firestore/,
  stops: [
    { screen: 'Markets', state: 'loading', landmark: 'loading' },
    {
      screen: 'Markets',
      state: 'no match',
      async open({ fillField }, { resumeListeners }) {
        resumeListeners();
        await fillField('markets:search', 'qqqq');
      },
      landmark: 'markets:empty.search.title',
    },
    {
      screen: 'Trade',
      state: 'empty',
      async open({ openTab, tapButton }) {
        await tapButton('clearSearch');
        await openTab('Trade');
      },
      landmark: 'trade:empty.orders.title',
    },
    {
      screen: 'Account',
      state: 'not funded',
      open: ({ openTab }) => openTab('Account'),
      landmark: 'onboarding:milestones.fund.title',
    },
    {
      screen: 'Transfers',
      state: 'empty',
      open: ({ tapButton }) => tapButton('account:actions.Transfers'),
      landmark: 'transfers:history.emptyHint',
    },
    {
      screen: 'Statement',
      state: 'failed to load',
      async open({ page, goBack, tapButton }) {
        await page.route(/getStatement/, route => route.abort());
        await goBack();
        await tapButton('account:actions.Statement');
      },
      landmark: 'loadFailed.title',
    },
    {
      sheet: 'CloseAccountScreen',
      async open({ goBack, tapButton }) {
        await goBack();
        await tapButton('account:routes.Security');
        await tapButton('security:close.title');
        await tapButton('security:close.action');
      },
      landmark: 'security:close.confirmMessage',
    },
    {
      screen: 'Markets',
      state: 'offline',
      async open({ page, goBack, openTab }) {
        await goBack();
        await goBack();
        await openTab('Markets');
        await page.context().setOffline(true);
      },
      landmark: 'pricesDelayed.offline',
    },
    {
      screen: 'News',
      state: 'offline',
      open: ({ openTab }) => openTab('News'),
      landmark: 'offline.hint',
    },
  ],
};
