import { useDebouncedValue } from './useDebouncedValue';

const DRAG_DEBOUNCE_MS = 250;

/** Returns `value` once a period drag rests. Long lists use it, which leaves each frame of the drag to the charts. */
export function useSettledValue<Value>(value: Value): Value {
  return useDebouncedValue(value, DRAG_DEBOUNCE_MS);
}
