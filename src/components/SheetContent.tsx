import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { BottomInsetContext, IsInSheetContext } from './layoutContexts';
import { ScrollContent } from './ScrollContent';
import { useIsCoveredBySheet } from './sheetStack';
import { Text } from './Text';

export interface SheetContentProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Actions below the children; pinned in a tall sheet. */
  footer?: ReactNode;
  /** Fills the screen. The children must then include a `ScrollList` or a `ScrollContent`. */
  isTall?: boolean;
  onClose(): void;
}

export const SheetContent = ({
  title,
  subtitle,
  footer,
  isTall,
  onClose,
  children,
}: SheetContentProps) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isCovered = useIsCoveredBySheet();

  const header = (
    <View style={[styles.header, isTall && styles.pinnedHeader]}>
      <View style={styles.fill}>
        <Text role="heading" variant="h2">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="bodySmall" color="text2">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <IsInSheetContext value>
      <BottomInsetContext value={isTall && footer ? 0 : insets.bottom}>
        <View
          role="dialog"
          aria-label={title}
          // A flattened view would not receive the escape gesture.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          onAccessibilityEscape={onClose}
          style={styles.fill}
        >
          {isTall ? (
            <>
              {header}
              <View style={styles.fill}>{children}</View>
              {footer && <Footer bottomInset={insets.bottom}>{footer}</Footer>}
            </>
          ) : (
            // The library sizes the sheet from its scroll content, so the header and footer go inside.
            <ScrollContent>
              {header}
              {children}
              {footer && <View style={styles.inlineFooter}>{footer}</View>}
            </ScrollContent>
          )}
        </View>
      </BottomInsetContext>
    </IsInSheetContext>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  pinnedHeader: {
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  inlineFooter: { gap: spacing.sm, marginTop: spacing.sm },
});
