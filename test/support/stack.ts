import { randomUUID } from 'node:crypto';
import { createCommandClient, type RunCommand } from '../../dev/commands/client';
import { getConsecutivePorts, getLocalUrl } from '../../dev/stack/addresses';
import { createDevContext } from '../../dev/stack/devContext';
import { trackProject } from '../indexes/indexUsage';

let sharedContext;

export function getPorts() {
  if (!process.env.PHUSA_TEST_PORT) {
    throw new Error('PHUSA_TEST_PORT is not set: no test stack is running');
  }
  return getConsecutivePorts(Number(process.env.PHUSA_TEST_PORT));
}

/** Returns admin access to the running stack's project. */
export function getContext() {
  return (sharedContext ??= createDevContext(getPorts()));
}

/** Returns an empty project on the same emulators, which the stack's gateway and functions do not see. */
export function createIsolatedContext() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  trackProject(getPorts(), projectId);
  return createDevContext(getPorts(), projectId);
}

export const runCommand: RunCommand = (name, ...parameters) =>
  createCommandClient(getLocalUrl(getPorts().app))(name, ...parameters);
