import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasOpenSheet } from './sheetStack';

// Android ignores a sheet's `accessibilityViewIsModal`, so the page must hide itself from TalkBack.
const Page = ({ children }: PropsWithChildren) => (
  <View
    collapsable={false}
    importantForAccessibility={
      useHasOpenSheet() ? 'no-hide-descendants' : 'auto'
    }
    style={styles.page}
  >
    {children}
  </View>
);

/** Every `Sheet` inside it opens above its children. */
export const SheetProvider = ({ children }: PropsWithChildren) => (
  <BottomSheetModalProvider>
    <Page>{children}</Page>
  </BottomSheetModalProvider>
);

const styles = StyleSheet.create({
  page: { flex: 1 },
});
