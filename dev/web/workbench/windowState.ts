import { useSyncExternalStore } from 'react';

const createSubscriber = (eventName: string) => (onChange: () => void) => {
  window.addEventListener(eventName, onChange);
  return () => window.removeEventListener(eventName, onChange);
};

const subscribeToStorage = createSubscriber('storage');
const subscribeToResize = createSubscriber('resize');

/** Follows a localStorage value that the app's frame writes. Null while `key` is absent. */
export const useStoredJson = <Value>(key: string): Value | null =>
  JSON.parse(
    useSyncExternalStore(subscribeToStorage, () => localStorage.getItem(key)) ??
      'null',
  );

export const useWindowHeight = () =>
  useSyncExternalStore(subscribeToResize, () => window.innerHeight);
