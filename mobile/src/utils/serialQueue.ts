export type Enqueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each operation after the previous one has settled. */
export function createSerialQueue(): Enqueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return operation => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}
