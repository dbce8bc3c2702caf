import type { z } from 'zod';
import { alertCallables } from '../alerts/callables';
import { catalogueCallables } from '../catalogue/callables';
import { identityCallables } from '../identity/callables';
import { newsCallables } from '../news/callables';
import { orderCallables } from '../orders/callables';
import { staffCallables } from '../staff/callables';
import { transferCallables } from '../transfers/callables';

/** Every callable function: who may call it, its request and its response. */
export const callables = {
  ...alertCallables,
  ...catalogueCallables,
  ...identityCallables,
  ...newsCallables,
  ...orderCallables,
  ...staffCallables,
  ...transferCallables,
};

export type Callables = typeof callables;
export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = z.input<Callables[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.output<Callables[Name]['response']>;

/** Calls a function by name. Rejects with a `Refusal` when the server refuses. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;
