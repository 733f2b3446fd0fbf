import { render } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SheetProvider } from '../../src/components/SheetProvider';
import { applyLanguage } from '../../src/i18n';
import { DeviceContext } from '../../src/services/device/context';
import { ThemeProvider } from '../../src/theme';

const device = {
  Image: props => <View testID="image" {...props} />,
  Gradient: View,
  GradientText: Text,
  triggerHaptic: () => {},
};

const Providers = ({ children }) => (
  <GestureHandlerRootView>
    <DeviceContext value={device}>
      <ThemeProvider name="dark" accent="violet" language="en">
        <SheetProvider>{children}</SheetProvider>
      </ThemeProvider>
    </DeviceContext>
  </GestureHandlerRootView>
);

export const renderComponent = element => {
  applyLanguage('en');
  return render(element, { wrapper: Providers });
};
