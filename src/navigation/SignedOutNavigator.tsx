import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { signInOptions, Stack, stackProps } from './stack';

export const SignedOutNavigator = () => (
  <Stack.Navigator {...stackProps}>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen
      name="SignIn"
      getComponent={() => SignInScreen}
      options={signInOptions}
    />
  </Stack.Navigator>
);
