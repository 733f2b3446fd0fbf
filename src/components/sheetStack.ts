import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the open sheets, topmost last. */
const useSheetIds = create<readonly string[]>(() => []);

export const useHasOpenSheet = () => useSheetIds(ids => ids.length > 0);

/** Keeps the calling sheet on the stack while it is mounted, and returns whether another is above it. */
export const useIsCoveredBySheet = () => {
  const sheetId = useId();

  useEffect(() => {
    useSheetIds.setState(ids => [...ids, sheetId], true);
    return () =>
      useSheetIds.setState(ids => ids.filter(id => id !== sheetId), true);
  }, [sheetId]);

  return useSheetIds(ids => ids.slice(0, -1).includes(sheetId));
};
