import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { headerStyles } from './headerStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PushedHeaderProps {
  title?: string;
  onBack(): void;
  actions?: ReactNode;
}

export const PushedHeader = ({ title, onBack, actions }: PushedHeaderProps) => {
  const { t } = useTranslation();
  return (
    <View style={headerStyles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack}
      />
      {title !== undefined && (
        <Text
          role="heading"
          aria-level={1}
          variant="h3"
          align="center"
          numberOfLines={2}
          style={headerStyles.title}
        >
          {title}
        </Text>
      )}
      <View style={headerStyles.actions}>{actions}</View>
    </View>
  );
};
