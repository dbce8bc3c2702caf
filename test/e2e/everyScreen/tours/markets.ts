import { randomUUID } from 'node:crypto';
import { getNews } from '@phusa/backend/news/collections';
import { DAY_MS } from '@phusa/core';
import { getContext } from '../../../support/stack';
import { buildRecommendation, publishArticle } from '../../support/articles';
import { selectContract } from '../../support/markets';
import { signIn } from '../../support/signIn';
import { getButton } from '../../support/ticket';
import type { Tour } from '../types';
import { createLargeAccount } from './largeAccount';

export const marketsTour: Tour = {
  name: 'markets and news',
  async prepare(page, locale) {
    const { user, contract, symbol } = await createLargeAccount(locale);
    const recommendation = buildRecommendation(contract, Date.now() + DAY_MS);
    const [article] = await Promise.all([
      publishArticle(contract, { recommendation }),
      user.call('createAlert', { id: randomUUID(), symbol, price: 190 }),
      signIn(page, user),
    ]);
    return { symbol, article };
  },
  stops: [
    { screen: 'Markets', landmark: 'markets:watchlistHint' },
    {
      sheet: 'BudgetSheet',
      open: ({ page }) => page.getByRole('checkbox').tap(),
      landmark: 'markets:budget.explanation',
      action: 'markets:budget.apply',
    },
    {
      screen: 'ContractDetail',
      open: ({ page }, { symbol }) => selectContract(page, symbol),
      landmark: 'news:related.title',
    },
    {
      sheet: 'TermButton',
      open: ({ tapRow }) => tapRow('contract:specification.initialMargin'),
      landmark: 'glossary:terms.margin.text',
    },
    {
      screen: 'MarginCalculator',
      open: ({ tapButton }) => tapButton('contract:tools.calculator'),
      landmark: 'calculator:estimate.notional',
      action: 'calculator:openTicket',
    },
    {
      screen: 'MarginCalculator',
      state: 'by risk',
      async open({ page, t, fillField }) {
        await page.getByText(t('calculator:modes.risk')).tap();
        await fillField('calculator:stopLoss', '185');
        await fillField('calculator:maxLoss', '10000000000');
      },
      landmark: 'calculator:risk.totalLoss',
      action: 'calculator:openTicket',
    },
    {
      screen: 'PriceAlerts',
      async open({ goBack, tapButton }) {
        await goBack();
        await tapButton('contract:tools.alerts');
      },
      landmark: 'alerts:listTitle',
      action: 'alerts:create',
    },
    {
      sheet: 'ContractPickerSheet',
      open: ({ page }, { symbol }) => page.getByRole('button', { name: symbol }).first().tap(),
      landmark: 'markets:chooseContract',
    },
    {
      screen: 'Article',
      async open({ page, goBack }, { article }) {
        await goBack();
        await page.getByRole('button', { name: article.title }).tap();
      },
      landmark: 'news:recommendation.openTicket',
    },
    {
      screen: 'ContractDetail',
      state: 'not found',
      async open({ page }, { article }) {
        await getNews(getContext().db)
          .doc(article.id)
          .update({ symbols: ['NONEZ99'] });
        await getButton(page, 'NONEZ99').tap();
      },
      landmark: 'contract:notFound.title',
    },
    {
      screen: 'Article',
      state: 'withdrawn',
      async open({ goBack }, { article }) {
        await goBack();
        await article.withdraw();
      },
      landmark: 'news:article.unavailable.title',
    },
    {
      screen: 'News',
      async open({ goBack, openTab }) {
        await goBack();
        await goBack();
        await openTab('News');
      },
      landmark: 'news:macro.label',
    },
    {
      screen: 'Calendar',
      open: ({ tapButton }) => tapButton('news:calendar.title'),
      landmark: 'news:calendar.subtitle',
    },
  ],
};
