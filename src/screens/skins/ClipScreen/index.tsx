import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { headerStyles } from '../../../components/headerStyles';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import type { ScreenProps } from '../../../navigation/types';
import { DarkThemeProvider } from '../../../theme';
import { ClipPlayer } from './components/ClipPlayer';
import { styles } from './styles';

export const ClipScreen = ({ route, navigation }: ScreenProps<'Clip'>) => {
  const { videoUrl, title } = route.params;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <DarkThemeProvider>
      <StatusBar barStyle="light-content" />
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <ClipPlayer uri={videoUrl} />
        <View style={headerStyles.header}>
          <Text
            role="heading"
            aria-level={1}
            variant="title"
            numberOfLines={2}
            style={headerStyles.title}
          >
            {title}
          </Text>
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={navigation.goBack}
          />
        </View>
      </View>
    </DarkThemeProvider>
  );
};
