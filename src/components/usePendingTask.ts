import { useState } from 'react';

/** Returns whether `task` is running, and a function that starts it. */
export const usePendingTask = (task?: () => unknown) => {
  const [isPending, setIsPending] = useState(false);

  const runTask = async () => {
    setIsPending(true);
    try {
      await task?.();
    } finally {
      setIsPending(false);
    }
  };

  return [isPending, runTask] as const;
};
