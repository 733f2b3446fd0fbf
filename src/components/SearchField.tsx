import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

interface SearchFieldProps extends Omit<InputProps, 'style'> {
  value: string;
  onChangeText(text: string): void;
}

export const SearchField = (props: SearchFieldProps) => {
  const { label, value, onChangeText } = props;
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Input
        role="searchbox"
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon icon={Search} size={18} color="text3" />
      </View>
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          color="text2"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: MIN_TARGET_SIZE, borderRadius: radii.pill },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
