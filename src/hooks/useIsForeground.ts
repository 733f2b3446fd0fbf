import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsForeground = () => focusManager.isFocused();

export const useIsForeground = () =>
  useSyncExternalStore(focusManager.subscribe, getIsForeground);
