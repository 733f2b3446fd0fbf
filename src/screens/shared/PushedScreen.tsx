import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { PushedHeader } from '../../components/PushedHeader';
import { Screen } from '../../components/Screen';

interface PushedScreenProps extends ComponentProps<typeof Screen> {
  title?: string;
  actions?: ReactNode;
}

/** The frame of a screen above the tabs. */
export const PushedScreen = ({
  title,
  actions,
  children,
  ...screenProps
}: PushedScreenProps) => {
  const navigation = useNavigation();

  return (
    <Screen {...screenProps}>
      <PushedHeader
        title={title}
        actions={actions}
        onBack={navigation.goBack}
      />
      {children}
    </Screen>
  );
};
