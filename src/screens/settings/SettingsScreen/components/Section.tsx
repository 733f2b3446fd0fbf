import type { ComponentProps, PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../../../components/SectionHeader';
import { styles } from '../styles';

export const Section = ({
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof SectionHeader>>) => (
  <View style={styles.section}>
    <SectionHeader {...headerProps} />
    {children}
  </View>
);
