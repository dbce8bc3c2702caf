import type { Commands } from './commands';

export type RunCommand = <Name extends keyof Commands>(
  name: Name,
  ...parameters: Parameters<Commands[Name]>
) => Promise<Awaited<ReturnType<Commands[Name]>>>;

/** Returns a client for the dev server at `baseUrl`. */
export function createCommandClient(baseUrl: string): RunCommand {
  return async (name, ...parameters) => {
    const response = await fetch(`${baseUrl}/commands/${name}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify((parameters as unknown[])[0] ?? {}),
    });
    const { result, error } = await response.json();
    if (!response.ok) {
      throw new Error(`Command ${name} failed: ${error}`);
    }
    return result;
  };
}

/** For pages that the dev server itself serves. */
export const runCommand: RunCommand = createCommandClient('');
