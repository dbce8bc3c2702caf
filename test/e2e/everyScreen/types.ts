import type { Locale } from '@phusa/core';
import type { Page } from '@playwright/test';
import type { createDriver } from './driver';

type Driver = ReturnType<typeof createDriver>;

/** A message key, or a function that fills in a message's placeholders. */
type Message = string | ((t: Driver['t']) => string);

/** `fixture` is the result of the tour's `prepare`. */
type Step = (driver: Driver, fixture) => Promise<unknown>;

export type Stop = {
  /** The route or screen that is shown. */
  screen?: string;
  /** The module whose sheet is shown. */
  sheet?: string;
  /** Distinguishes several stops on one screen or sheet. */
  state?: string;
  /** Navigates from the previous stop. */
  open?: Step;
  /** Closes the sheet after its inspection. By default it is dismissed. */
  close?: Step;
  /** A text or label whose presence shows that the stop is open and loaded. */
  landmark: Message;
  /** The button that submits the stop's form. */
  action?: Message;
};

export type Tour = {
  name: string;
  prepare: (page: Page, locale: Locale) => Promise<unknown>;
  /** Matches the console errors of the failures that the tour injects. */
  expectedError?: RegExp;
  stops: Stop[];
};
