import type { CallableName, Callables, CallableSpecs, User } from '@phusa/core';
import type { Response } from 'express';
import type { Request } from 'firebase-functions/https';
import type { z } from 'zod';
import type { FunctionsContext } from '../context';

export type AnonymousCaller = { ipAddress: string };

/** Implements a callable. The caller's access and the request's shape are already checked. */
export type Handler<Name extends CallableName> = (
  context: FunctionsContext,
  caller: Callables[Name]['access'] extends 'public' ? AnonymousCaller : User,
  request: z.output<Callables[Name]['request']>,
) => Promise<z.output<Callables[Name]['response']>>;

export type Handlers<Specs extends CallableSpecs> = {
  [Name in keyof Specs & CallableName]: Handler<Name>;
};

export type Endpoint = (
  context: FunctionsContext,
  request: Request,
  response: Response,
) => Promise<void>;

export type ScheduledJob = {
  /** A Cloud Scheduler expression, in Vietnam time. */
  schedule: string;
  run: (context: FunctionsContext) => Promise<unknown>;
};
