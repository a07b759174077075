import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves with the first truthy result of `getValue`. */
export async function waitUntil<Value>(
  getValue: () => Value | Promise<Value>,
  timeoutMs = 30_000,
): Promise<NonNullable<Value>> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(20);
  }
  throw new Error(`The condition was still false after ${timeoutMs} ms: ${getValue}`);
}
