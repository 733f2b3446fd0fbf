import { createContext } from 'react';

/** Opens the sign-in page for the active account. Null while no account is active. */
export const OpenSignInContext = createContext<(() => void) | null>(null);
