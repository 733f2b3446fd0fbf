import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../../components/SearchField';
import { spacing } from '../../../theme';

/** A search field that stays above the grid while it scrolls. */
export const SearchBar = (props: ComponentProps<typeof SearchField>) => (
  <View style={styles.bar}>
    <SearchField {...props} />
  </View>
);

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.margin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
