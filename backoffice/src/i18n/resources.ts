import type { Locale } from '@phusa/core';
import * as catalogue from './messages/catalogue';
import * as common from './messages/common';
import * as errors from './messages/errors';
import * as monitoring from './messages/monitoring';
import * as news from './messages/news';
import * as queues from './messages/queues';
import * as settings from './messages/settings';
import * as staff from './messages/staff';

export type Messages = typeof catalogue.en &
  typeof common.en &
  typeof errors.en &
  typeof monitoring.en &
  typeof news.en &
  typeof queues.en &
  typeof settings.en &
  typeof staff.en;

const AREAS = [catalogue, common, errors, monitoring, news, queues, settings, staff];

export function getMessages(locale: Locale): Messages {
  return Object.assign({}, ...AREAS.map(area => area[locale]));
}
