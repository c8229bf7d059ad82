/** For adapter calls that need neither the user nor the network. */
const ADAPTER_TIMEOUT_MS = 10_000;

class TimeoutError extends Error {
  constructor(operationName: string, timeoutMs: number) {
    super(`${operationName} did not finish within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Settles like `promise`, or rejects with `TimeoutError` after `timeoutMs`. */
export function applyTimeout<Result>(
  promise: Promise<Result>,
  operationName: string,
  timeoutMs: number = ADAPTER_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(operationName, timeoutMs)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
