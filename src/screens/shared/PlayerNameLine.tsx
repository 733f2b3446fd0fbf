import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';

interface PlayerNameLineProps {
  name: string;
  isSelf: boolean;
  isHidden: boolean;
}

export const PlayerNameLine = ({
  name,
  isSelf,
  isHidden,
}: PlayerNameLineProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      {isHidden && <Icon icon={EyeOff} size={14} color="text2" />}
      <Text
        variant="label"
        color={isHidden ? 'text2' : 'text'}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      {isSelf && <Tag label={t('common.you')} />}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
