import { StyleSheet } from 'react-native';
import type { Theme } from './getTheme';
import { useTheme } from './ThemeProvider';

/** Returns a hook that builds the style sheet once per theme, for all of its callers. */
export const createThemedStyles = <
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  createStyles: (theme: Theme) => Styles,
) => {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  const useStyles = (): Styles => {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (styles === undefined) {
      styles = StyleSheet.create(createStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };

  return useStyles;
};
