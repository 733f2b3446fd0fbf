import { useTranslation } from 'react-i18next';
import { Text, type TextProps } from '../../components/Text';
import { PUBLISHER_NOTICE } from '../../config/app';

export const FanNotice = (props: Pick<TextProps, 'align' | 'style'>) => {
  const { t } = useTranslation();

  return (
    <Text variant="caption" color="text3" {...props}>
      {t('signIn.fanProject')} {PUBLISHER_NOTICE}
    </Text>
  );
};
