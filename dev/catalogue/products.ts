import { readFileSync } from 'node:fs';
import type { Category, ContractVariant } from '@phusa/core';
import Papa from 'papaparse';

/** The columns of contracts.csv that the sample data uses. */
export type Product = {
  mxv_code: string;
  commodity: string;
  variant: ContractVariant;
  name_en: string;
  name_vi: string;
  category: Category;
  exchange: string;
  contract_size: number;
  size_unit: string;
  quote_unit: string;
  currency: string;
  quote_to_currency: number;
  tick_size: number;
  /** Month codes such as `HKNUZ`, or `3M` for a rolling three-month contract. */
  listed_months: string;
  timezone: string;
  sessions_local: string;
  indicative_price: number;
  indicative_initial_margin: number;
  indicative_fx_vnd: number;
};

export const PRODUCTS: Product[] = Papa.parse<Product>(
  readFileSync(new URL('contracts.csv', import.meta.url), 'utf8'),
  { header: true, dynamicTyping: true, skipEmptyLines: true },
).data;
