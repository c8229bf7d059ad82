import type { ContextTarget } from '../src/domain/context/targets';

export function buildTimeRange(startAt: string, endAt: string) {
  return { startMs: Date.parse(startAt), endMs: Date.parse(endAt) };
}

/** The daily context of `date`, in Paris in summer. */
export function buildDayTarget(date: string): ContextTarget {
  const timestampMs = Date.parse(`${date}T23:00:00+02:00`);
  return { kind: 'day', rowKey: date, date, timestampMs, isProvisional: true };
}

export function buildAttackTarget(startAt: string): ContextTarget {
  return {
    ...buildDayTarget(startAt.slice(0, 10)),
    kind: 'attack',
    timestampMs: Date.parse(startAt),
  };
}

/** Runs `action` while the next call of `adapter[methodName]` is in flight. */
export function runDuringNextCall<Name extends string, Args extends unknown[], Result>(
  adapter: Record<NoInfer<Name>, (...args: Args) => Promise<Result>>,
  methodName: Name,
  action: () => Promise<unknown>,
) {
  const method = adapter[methodName];
  adapter[methodName] = async (...args) => {
    adapter[methodName] = method;
    await action();
    return method(...args);
  };
}
