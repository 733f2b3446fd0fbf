import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import { useCallback, useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsAfterFirstFrame } from '../hooks/useIsAfterFirstFrame';
import { spacing } from '../theme';
import { IsInScrollViewContext, IsInSheetContext } from './layoutContexts';
import { useScrollProps } from './useScrollProps';

interface ScrollListProps<Item> extends Omit<
  FlashListProps<Item>,
  'onRefresh' | 'contentContainerStyle' | `List${string}`
> {
  renderItem: ListRenderItem<Item>;
  /** Enables pull to refresh; the spinner shows until the promise settles. */
  onRefresh?(): Promise<unknown>;
  /** The space between rows and between columns. */
  gap?: number;
  header?: ReactNode;
  footer?: ReactNode;
  /** Shown below the header when `data` is empty. */
  empty?: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
}

// By default FlashList anchors to the first visible item, which hides rows that are added above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/** How far beyond the viewport rows are mounted, in points. */
const DRAW_DISTANCE = 250;

/** A recycling list or grid as the body of a screen or a tall sheet. */
export const ScrollList = <Item,>({
  renderItem,
  onRefresh,
  gap = spacing.sm,
  header,
  footer,
  empty,
  ...props
}: ScrollListProps<Item>) => {
  const isInSheet = useContext(IsInSheetContext);
  const SheetScrollView = useBottomSheetScrollableCreator();
  const scrollProps = useScrollProps(onRefresh);
  // FlashList would otherwise mount the rows beyond the viewport before it draws the visible ones.
  const drawDistance = useIsAfterFirstFrame() ? DRAW_DISTANCE : 0;
  // FlashList has no column gap, so every cell is padded and the list's margin shrinks to match.
  const cellPadding = gap / 2;

  const renderCell = useCallback<ListRenderItem<Item>>(
    info => (
      <View
        style={[
          styles.cell,
          { paddingHorizontal: cellPadding, paddingBottom: gap },
        ]}
      >
        {renderItem(info)}
      </View>
    ),
    [renderItem, cellPadding, gap],
  );

  const renderSection = (content: ReactNode) =>
    content ? (
      <View style={[styles.section, { paddingHorizontal: cellPadding }]}>
        {content}
      </View>
    ) : null;

  return (
    <IsInScrollViewContext value>
      <FlashList
        {...scrollProps}
        drawDistance={drawDistance}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        renderScrollComponent={isInSheet ? SheetScrollView : undefined}
        {...props}
        contentContainerStyle={{
          ...scrollProps.contentContainerStyle,
          paddingHorizontal: spacing.margin - cellPadding,
        }}
        renderItem={renderCell}
        ListHeaderComponent={renderSection(header)}
        ListFooterComponent={renderSection(footer)}
        ListEmptyComponent={renderSection(empty)}
      />
    </IsInScrollViewContext>
  );
};

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  section: { gap: spacing.gutter, paddingBottom: spacing.gutter },
});
