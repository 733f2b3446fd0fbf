import { useContext } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { spacing, useTheme } from '../theme';
import { BottomInsetContext, IsInSheetContext } from './layoutContexts';
import { usePendingTask } from './usePendingTask';

/** The padding, keyboard handling and pull to refresh that `ScrollContent` and `ScrollList` share. */
export const useScrollProps = (onRefresh?: () => Promise<unknown>) => {
  const { colors } = useTheme();
  const bottomInset = useContext(BottomInsetContext);
  const isInSheet = useContext(IsInSheetContext);
  const [isRefreshing, runRefresh] = usePendingTask(onRefresh);

  return {
    tabIndex: 0,
    showsVerticalScrollIndicator: false,
    keyboardShouldPersistTaps: 'handled',
    // A sheet moves above the keyboard as a whole.
    automaticallyAdjustKeyboardInsets: !isInSheet,
    contentContainerStyle: {
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.margin,
      paddingBottom: bottomInset + spacing.md,
    },
    // In a sheet, pulling down closes it.
    refreshControl:
      onRefresh && !isInSheet ? (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={runRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      ) : undefined,
  } satisfies ScrollViewProps;
};
