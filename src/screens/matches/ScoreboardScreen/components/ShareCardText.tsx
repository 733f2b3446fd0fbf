import { Text, type TextProps } from '../../../../components/Text';

/** The card is a picture with fixed proportions, so its text ignores the system text size. */
export const ShareCardText = (props: TextProps) => (
  <Text allowFontScaling={false} {...props} />
);
