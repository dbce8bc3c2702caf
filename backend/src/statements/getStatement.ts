import {
  type CommodityResult,
  type Contract,
  listDailyResults,
  type ResultsByDay,
  sumSymbolResults,
} from '@phusa/core';
import type { Firestore } from 'firebase-admin/firestore';
import type { Handler } from '../functions/types';
import { getContracts } from '../store/collections';
import { readDailyResults } from './dailyResults';
import { readDocuments } from './readDocuments';
import { readSummary } from './readSummary';
import { readPage } from './statementLines';

export const getStatement: Handler<'getStatement'> = async ({ db }, user, period) => {
  const [summary, days] = await Promise.all([
    readSummary(db, user.id, period),
    readDailyResults(db, user.id, period),
  ]);
  const [firstPage, commodities] = await Promise.all([
    readPage(db, user.id, summary.range),
    readCommodityResults(db, days),
  ]);
  return { ...summary, ...firstPage, days: listDailyResults(days), commodities };
};

/** Totals all months and sizes of each commodity, most profitable first. */
async function readCommodityResults(db: Firestore, days: ResultsByDay): Promise<CommodityResult[]> {
  const tradedSymbols = Object.values(days).flatMap(day => Object.keys(day));
  const contracts = [...(await readDocuments(getContracts(db), tradedSymbols)).values()];
  const commodities = [...new Set(contracts.map(contract => contract.commodity))];
  const results = await Promise.all(
    commodities.map(async commodity => {
      const traded = contracts.filter(contract => contract.commodity === commodity);
      const { name, nameVi } =
        traded.find(contract => contract.variant === 'standard') ??
        (await readStandardContract(db, commodity)) ??
        traded[0];
      const symbols = traded.map(contract => contract.symbol);
      return { commodity, name, nameVi, ...sumSymbolResults(days, symbols) };
    }),
  );
  return results.sort((first, second) => second.RealisedPnl - first.RealisedPnl);
}

/** The standard product carries the commodity's plain name, without "Mini" or "Micro". */
async function readStandardContract(
  db: Firestore,
  commodity: string,
): Promise<Contract | undefined> {
  const { docs } = await getContracts(db)
    .where('commodity', '==', commodity)
    .where('variant', '==', 'standard')
    .limit(1)
    .get();
  return docs[0]?.data();
}
