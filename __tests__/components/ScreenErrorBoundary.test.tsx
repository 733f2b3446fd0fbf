import { screen, userEvent } from '@testing-library/react-native';
import { ScreenErrorBoundary } from '../../src/components/ScreenErrorBoundary';
import { Text } from '../../src/components/Text';
import { renderComponent } from './renderComponent';

test('Try again renders a screen that threw', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  const Content = () => {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Shop</Text>;
  };
  renderComponent(
    <ScreenErrorBoundary>
      <Content />
    </ScreenErrorBoundary>,
  );

  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Shop')).toBeOnTheScreen();
});
