import { createContext } from 'react';

export const IsInSheetContext = createContext(false);

/** True inside a container that already scrolls and has the page margins. */
export const IsInScrollViewContext = createContext(false);

/** The part of the bottom safe area that no tab bar or footer covers. */
export const BottomInsetContext = createContext(0);
