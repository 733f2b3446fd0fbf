import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../services/context';
import { SECOND_MS } from '../utils/time';

/**
 * Evaluates `selectValue` at every second of the server-corrected clock, and re-renders the
 * calling component only when the result changes.
 */
export const useClock = <Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
  { isPaused = false } = {},
): Value => {
  const { clock } = useServices();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      const scheduleTick = () => {
        timer = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          SECOND_MS - (clock.getTime() % SECOND_MS),
        );
      };
      if (!isPaused) {
        scheduleTick();
      }
      const unsubscribe = clock.subscribeToOffset(onTick);

      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, isPaused],
  );

  return useSyncExternalStore(subscribe, () =>
    selectValue(Math.floor(clock.getTime() / SECOND_MS) * SECOND_MS),
  );
};
