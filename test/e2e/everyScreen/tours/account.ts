import { enterOtp, signIn } from '../../support/signIn';
import type { Tour } from '../types';
import { createLargeAccount } from './largeAccount';

/** Returns an `open` that goes back to the Account tab and taps the button named by `key`. */
function openFromAccount(key) {
  return async ({ goBack, tapButton }) => {
    await goBack();
    await tapButton(key);
  };
}

export const accountTour: Tour = {
  name: 'money and settings',
  async prepare(page, locale) {
    const { user } = await createLargeAccount(locale);
    await signIn(page, user);
    return user;
  },
  stops: [
    { screen: 'Account', open: ({ openTab }) => openTab('Account'), landmark: 'account:funds' },
    {
      sheet: 'LanguageRow',
      open: ({ tapRow }) => tapRow('account:language'),
      landmark: 'account:language',
    },
    {
      sheet: 'SignOutRow',
      open: ({ tapButton }) => tapButton('account:signOut.action'),
      landmark: 'account:signOut.title',
    },
    {
      screen: 'Deposit',
      async open({ fillField, tapButton }) {
        await tapButton('account:actions.Deposit');
        await fillField('transfers:deposit.amount', '100000000000');
      },
      landmark: 'transfers:deposit.ruleTitle',
      action: 'transfers:deposit.saveImage',
    },
    {
      screen: 'Withdraw',
      async open(driver) {
        await openFromAccount('account:actions.Withdraw')(driver);
        await driver.fillField('transfers:amount', '1234567890');
      },
      landmark: 'transfers:withdraw.balanceAfter',
      action: 'continue',
    },
    {
      sheet: 'WithdrawalOtpSheet',
      open: ({ tapButton }) => tapButton('continue'),
      landmark: 'transfers:withdraw.confirmTitle',
      action: 'auth:otp.verify',
      close: ({ page }, user) => enterOtp(page, user.phone),
    },
    { screen: 'Withdraw', state: 'requested', landmark: 'transfers:statusHints.Requested' },
    {
      screen: 'Transfers',
      open: openFromAccount('account:actions.Transfers'),
      landmark: 'transfers:statuses.Credited',
    },
    {
      sheet: 'TransfersScreen',
      open: ({ tapRow }) => tapRow('transfers:statuses.Credited'),
      landmark: 'transfers:statusHints.Credited',
    },
    {
      screen: 'Statement',
      open: openFromAccount('account:actions.Statement'),
      landmark: 'statement:closingBalance',
    },
    {
      sheet: 'DateRangeSheet',
      open: ({ tapRow }) => tapRow('statement:calendar.open'),
      landmark: 'statement:calendar.title',
    },
    {
      sheet: 'ExportSheet',
      open: ({ tapButton }) => tapButton('statement:export.title'),
      landmark: 'statement:export.delimiter',
    },
    {
      sheet: 'StatementLineSheet',
      open: ({ page, t }) =>
        page.getByRole('button', { name: `${t('statement:kinds.RealisedPnl')} ·` }).tap(),
      landmark: 'statement:facts.executionId',
    },
    {
      screen: 'NotificationSettings',
      open: openFromAccount('account:routes.NotificationSettings'),
      landmark: 'inbox:settings.footnote',
    },
    {
      screen: 'BankLinks',
      open: openFromAccount('account:routes.BankLinks'),
      landmark: 'security:bankLinks.status.verified',
    },
    {
      sheet: 'BankLinksScreen',
      open: ({ page }) => page.getByTestId('bank-link').getByRole('button').tap(),
      landmark: 'security:bankLinks.removeTitle',
    },
    {
      screen: 'AddBankLink',
      open: ({ tapButton }) => tapButton('security:bankLinks.add'),
      landmark: 'onboarding:bank.accountNumberHint',
      action: 'continue',
    },
    {
      screen: 'Security',
      async open(driver) {
        await driver.goBack();
        await openFromAccount('account:routes.Security')(driver);
      },
      landmark: 'security:sections.device',
    },
    {
      sheet: 'SecurityScreen',
      open: ({ tapButton }) => tapButton('security:signOutAll.label'),
      landmark: 'security:signOutAll.message',
    },
    {
      screen: 'ChangePin',
      open: ({ tapRow }) => tapRow('security:changePin.title'),
      landmark: 'auth:pin.enter',
    },
    {
      screen: 'CloseAccount',
      async open({ goBack, tapButton }) {
        await goBack();
        await tapButton('security:close.title');
      },
      landmark: 'refusals:HasPositions',
    },
  ],
};
