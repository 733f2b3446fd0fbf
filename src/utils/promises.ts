/** Callers that arrive while `runTask` is in flight receive its promise instead of starting it again. */
export const shareInFlight = <Result>(runTask: () => Promise<Result>) => {
  let inFlight: Promise<Result> | null = null;

  return () => {
    inFlight ??= runTask().finally(() => {
      inFlight = null;
    });
    return inFlight;
  };
};

/** A rejection handler for failures that reach the player another way. */
export const ignoreError = () => undefined;
