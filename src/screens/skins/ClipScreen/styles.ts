import { StyleSheet } from 'react-native';
import { fixedColors, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  status: { flex: 1, justifyContent: 'center', padding: spacing.margin },
});
