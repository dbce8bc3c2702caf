import {
  type CallableName,
  callables,
  Refusal,
  type RefusalCode,
  type RefusalPayload,
} from '@phusa/core';
import {
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
  onRequest,
} from 'firebase-functions/https';
import type { GlobalOptions, MemoryOption } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';
import type { FunctionsContext } from '../context';
import { invokeCallable } from './invokeCallable';
import { endpoints, scheduledJobs } from './registry';

export type FunctionsOptions = Pick<GlobalOptions, 'region' | 'secrets'> & {
  /** Called on first use, because secrets are unavailable while functions are being discovered. */
  createContext: () => FunctionsContext;
};

/** These keep a warm instance, so that a cold start never delays an order. */
const WARM_CALLABLES: CallableName[] = ['placeOrder', 'amendOrder', 'cancelOrder', 'closePosition'];

/** An instance serves 80 calls at once, and one full statement export takes most of the default 256 MiB. */
const INSTANCE_MEMORY: MemoryOption = '512MiB';

const JOB_TIMEOUT_SECONDS = 540;

const ERROR_CODES: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  Unauthenticated: 'unauthenticated',
  SessionRevoked: 'unauthenticated',
  Forbidden: 'permission-denied',
  InvalidRequest: 'invalid-argument',
  NotFound: 'not-found',
  RateLimited: 'resource-exhausted',
};

/** Returns every Cloud Function by name, for an entry point to export. */
export function createFunctions({
  createContext,
  ...entryOptions
}: FunctionsOptions): Record<string, unknown> {
  const options = { ...entryOptions, memory: INSTANCE_MEMORY };
  let context: FunctionsContext | undefined;
  const getContext = (): FunctionsContext => (context ??= createContext());
  const functions: Record<string, unknown> = {};

  for (const name of Object.keys(callables) as CallableName[]) {
    const minInstances = WARM_CALLABLES.includes(name) ? 1 : 0;
    functions[name] = onCall({ ...options, minInstances }, request =>
      handleCall(getContext(), name, request),
    );
  }
  for (const [name, handleRequest] of Object.entries(endpoints)) {
    functions[name] = onRequest(options, (request, response) =>
      handleRequest(getContext(), request, response),
    );
  }
  for (const [name, { schedule, run }] of Object.entries(scheduledJobs)) {
    const jobOptions = {
      ...options,
      schedule,
      timeZone: 'Asia/Ho_Chi_Minh',
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
    };
    functions[name] = onSchedule(jobOptions, async () => {
      await run(getContext());
    });
  }
  return functions;
}

async function handleCall(
  context: FunctionsContext,
  name: CallableName,
  request: CallableRequest,
): Promise<unknown> {
  const { auth, data } = request;
  try {
    return await invokeCallable(context, name, {
      identity: auth ? { userId: auth.uid, sessionVersion: auth.token.sessionVersion } : null,
      ipAddress: getCallerAddress(request),
      data,
    });
  } catch (error) {
    if (error instanceof Refusal) {
      const payload: RefusalPayload = { refusalCode: error.code, refusalDetails: error.details };
      throw new HttpsError(ERROR_CODES[error.code] ?? 'failed-precondition', error.code, payload);
    }
    throw error;
  }
}

/** Google's front end appends the peer address to `X-Forwarded-For`; the caller controls earlier entries. */
function getCallerAddress({ rawRequest }: CallableRequest): string {
  return (
    rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim() ??
    rawRequest.socket.remoteAddress ??
    ''
  );
}
