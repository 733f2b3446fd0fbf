import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { ScopeContext } from '../services/account/context';
import { useTheme } from '../theme';
import { SignedInRoot } from './SignedInRoot';
import { SignedOutNavigator } from './SignedOutNavigator';

export const RootNavigator = () => {
  const { isDark, colors } = useTheme();
  const isSignedIn = useContext(ScopeContext) !== null;
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.bg },
    }),
    [isDark, colors],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      {isSignedIn ? <SignedInRoot /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
};
