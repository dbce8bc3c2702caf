import type { Lots, OrderType, Side, Ticks, Vnd } from '@phusa/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Fills in the order ticket. Opening a ticket never places an order. */
export type TicketParams = {
  symbol: string;
  side: Side;
  type?: OrderType;
  qty?: Lots;
  price?: Ticks;
  trigger?: Ticks;
  stopLoss?: Ticks;
  takeProfit?: Ticks;
};

export type TradeSegment = 'orders' | 'positions' | 'history';

export type TabRoutes = {
  Markets: undefined;
  Chart: { symbol: string } | undefined;
  Trade: { segment: TradeSegment } | undefined;
  News: undefined;
  Account: undefined;
};

export type RootRoutes = {
  /** From a pushed screen use `popTo('Tabs', …)`: `navigate` would push a second copy. */
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ContractDetail: { symbol: string };
  MarginCalculator: { symbol: string } | undefined;
  OrderTicket: TicketParams;
  PriceAlerts: { symbol: string } | undefined;
  Article: { id: string };
  Calendar: undefined;
  Inbox: undefined;
  NotificationSettings: undefined;
  Deposit: { amountVnd: Vnd } | undefined;
  Withdraw: undefined;
  Transfers: undefined;
  Statement: undefined;
  Onboarding: undefined;
  BankLinks: undefined;
  AddBankLink: undefined;
  Security: undefined;
  ChangePin: undefined;
  CloseAccount: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;

/** The pushed screens of one area, by route name. */
export type AreaRoutes = { [Name in keyof RootRoutes]?: ComponentType<RootScreenProps<Name>> };
