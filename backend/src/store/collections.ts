import type {
  Account,
  AuditEntry,
  BankLink,
  Contract,
  Fill,
  InboxItem,
  Incident,
  LedgerEntry,
  Order,
  Position,
  PriceAlert,
  StaffMember,
  User,
} from '@phusa/core';
import { defineCollection } from './defineCollection';

// Collections that several subjects use. A subject declares its private ones in its own directory.
export const getAccounts = defineCollection<Account>('accounts');
export const getAlerts = defineCollection<PriceAlert>('alerts');
export const getAudit = defineCollection<AuditEntry>('audit');
export const getBankLinks = defineCollection<BankLink>('bankLinks');
export const getContracts = defineCollection<Contract>('contracts');
export const getFills = defineCollection<Fill>('fills');
export const getInbox = defineCollection<InboxItem>('inbox');
export const getIncidents = defineCollection<Incident>('incidents');
export const getLedger = defineCollection<LedgerEntry>('ledger');
export const getOrders = defineCollection<Order>('orders');
export const getPositions = defineCollection<Position>('positions');
export const getStaff = defineCollection<StaffMember>('staff');
export const getUsers = defineCollection<User>('users');
