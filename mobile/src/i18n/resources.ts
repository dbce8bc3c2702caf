import type { ClientRefusalCode, Locale } from '@phusa/core';
import * as account from './messages/account';
import * as alerts from './messages/alerts';
import * as auth from './messages/auth';
import * as calculator from './messages/calculator';
import * as chart from './messages/chart';
import * as common from './messages/common';
import * as contract from './messages/contract';
import * as glossary from './messages/glossary';
import * as inbox from './messages/inbox';
import * as markets from './messages/markets';
import * as news from './messages/news';
import * as onboarding from './messages/onboarding';
import * as security from './messages/security';
import * as statement from './messages/statement';
import * as ticket from './messages/ticket';
import * as trade from './messages/trade';
import * as transfers from './messages/transfers';
import * as commonRefusals from './refusals/common';
import * as identityRefusals from './refusals/identity';
import * as orderRefusals from './refusals/orders';
import * as transferRefusals from './refusals/transfers';

const MESSAGES = {
  account,
  alerts,
  auth,
  calculator,
  chart,
  common,
  contract,
  glossary,
  inbox,
  markets,
  news,
  onboarding,
  security,
  statement,
  ticket,
  trade,
  transfers,
};

type Messages = { [Namespace in keyof typeof MESSAGES]: (typeof MESSAGES)[Namespace]['en'] };

export type Resources = Messages & { refusals: Record<ClientRefusalCode, string> };

export function getResources(locale: Locale): Resources {
  const entries = Object.entries(MESSAGES).map(([namespace, messages]) => [
    namespace,
    messages[locale],
  ]);
  return {
    ...(Object.fromEntries(entries) as Messages),
    refusals: {
      ...commonRefusals[locale],
      ...identityRefusals[locale],
      ...orderRefusals[locale],
      ...transferRefusals[locale],
    },
  };
}
