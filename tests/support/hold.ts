import { onTestFinished, vi } from 'vitest';

/** Stalls the next call of a stand-in's method, so that a test can act while it is in flight. */
export function holdNextCall(standIn, method) {
  const original = standIn[method].bind(standIn);
  let release;
  const released = new Promise(resolve => (release = resolve));
  const spy = vi
    .spyOn(standIn, method)
    .mockImplementationOnce(async request => {
      await released;
      return original(request, AbortSignal.timeout(400));
    });
  onTestFinished(() => {
    release();
    spy.mockRestore();
  });
  return {
    release,
    reached: () => vi.waitUntil(() => spy.mock.calls.length > 0, 10_000),
  };
}
