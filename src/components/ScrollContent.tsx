import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext, type Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { spacing } from '../theme';
import { IsInScrollViewContext, IsInSheetContext } from './layoutContexts';
import { useScrollProps } from './useScrollProps';

interface ScrollContentProps extends ScrollViewProps {
  /** Enables pull to refresh; the spinner shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
  /** The space between children. */
  gap?: number;
  /** Not set inside a sheet. */
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a screen or a tall sheet. */
export const ScrollContent = ({
  onRefresh,
  gap = spacing.gutter,
  ref,
  contentContainerStyle,
  children,
  ...props
}: ScrollContentProps) => {
  const isInSheet = useContext(IsInSheetContext);
  const defaultProps = useScrollProps(onRefresh);
  const scrollProps = {
    ...defaultProps,
    ...props,
    contentContainerStyle: StyleSheet.flatten([
      defaultProps.contentContainerStyle,
      { gap },
      contentContainerStyle,
    ]),
  };

  return (
    <IsInScrollViewContext value>
      {isInSheet ? (
        <BottomSheetScrollView {...scrollProps}>
          {children}
        </BottomSheetScrollView>
      ) : (
        <ScrollView ref={ref} {...scrollProps}>
          {children}
        </ScrollView>
      )}
    </IsInScrollViewContext>
  );
};
