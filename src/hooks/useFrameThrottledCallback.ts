import { useEffect, useMemo } from 'react';

import { useLatestCallback } from './useLatestCallback';

interface FrameThrottledCallback<Value> {
  /** Calls the callback in the next frame, with the last `value` scheduled before it. */
  schedule: (value: Value) => void;
  /** Makes the scheduled call now, if there is one. */
  flush: () => void;
}

/** Limits `callback` to one call per animation frame. Unmounting cancels a scheduled call. */
export function useFrameThrottledCallback<Value>(
  callback: (value: Value) => void,
): FrameThrottledCallback<Value> {
  const callLatest = useLatestCallback(callback);
  const throttle = useMemo(() => createFrameThrottle(callLatest), [callLatest]);
  useEffect(() => throttle.cancel, [throttle]);
  return throttle;
}

function createFrameThrottle<Value>(
  callback: (value: Value) => void,
): FrameThrottledCallback<Value> & { cancel: () => void } {
  let pendingCall: { frameId: number; value: Value } | undefined;

  const cancel = (): void => {
    if (pendingCall) cancelAnimationFrame(pendingCall.frameId);
    pendingCall = undefined;
  };
  const flush = (): void => {
    if (!pendingCall) return;
    const { value } = pendingCall;
    cancel();
    callback(value);
  };
  const schedule = (value: Value): void => {
    pendingCall = { frameId: pendingCall?.frameId ?? requestAnimationFrame(flush), value };
  };
  return { schedule, flush, cancel };
}
