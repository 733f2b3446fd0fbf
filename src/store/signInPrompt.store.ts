import { createStore } from 'zustand/vanilla';
import type { AccountScope } from '../services/account/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';

/** The navigator consumes the request once the account is on screen. */
export const getSignInPromptStore = memoizeByOwner((_scope: AccountScope) =>
  createStore(() => ({ isRequested: false })),
);

export const requestSignInPrompt = (scope: AccountScope) =>
  getSignInPromptStore(scope).setState({ isRequested: true });

export const clearSignInPrompt = (scope: AccountScope) =>
  getSignInPromptStore(scope).setState({ isRequested: false });
