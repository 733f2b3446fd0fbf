import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../theme';
import { Footer } from './Footer';
import { Glow } from './Glow';
import { BottomInsetContext } from './layoutContexts';

interface ScreenProps extends PropsWithChildren {
  /** Drawn behind the content instead of the page glow; null for a plain background. */
  background?: ReactNode;
  /** Lets the content extend under the status bar, as `MapHeader` does. */
  isEdgeToEdge?: boolean;
  /** Actions pinned below the content. */
  footer?: ReactNode;
}

export const Screen = ({
  background,
  isEdgeToEdge,
  footer,
  children,
}: ScreenProps) => {
  const { isDark, pageGlow } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const hasPageGlow =
    background === undefined && !isEdgeToEdge && pageGlow.strength > 0;

  return (
    <KeyboardAvoidingView
      // Android does not resize an edge-to-edge window. On iOS, scroll views adjust their own insets.
      enabled={Platform.OS === 'android'}
      behavior="padding"
      style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={styles.background}>
        {hasPageGlow ? <Glow {...pageGlow} style={styles.glow} /> : background}
      </View>
      <BottomInsetContext value={footer ? 0 : bottomInset}>
        {children}
      </BottomInsetContext>
      {footer && <Footer bottomInset={bottomInset}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.bg },
  background: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  glow: { top: -320, left: -300, width: 760, height: 640 },
}));
