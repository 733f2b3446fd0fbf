import { createContext, type PropsWithChildren } from 'react';
import { DarkThemeProvider } from '../theme';

export const IsOverArtContext = createContext(false);

/** For content on artwork: text is light and glass is dark, in every theme. */
export const OverArt = ({ children }: PropsWithChildren) => (
  <DarkThemeProvider>
    <IsOverArtContext value>{children}</IsOverArtContext>
  </DarkThemeProvider>
);
