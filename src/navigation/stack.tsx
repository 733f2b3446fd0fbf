import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps } from 'react';
import { ScreenErrorBoundary } from '../components/ScreenErrorBoundary';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

export const stackProps = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children, navigation }) => (
    <ScreenErrorBoundary
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
    >
      {children}
    </ScreenErrorBoundary>
  ),
} satisfies Partial<ComponentProps<typeof Stack.Navigator>>;

/** Not a native modal, which on iOS would cover the toasts. */
export const signInOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
} as const;
