import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { ItemTile } from '../../src/components/ItemTile';
import { Picture } from '../../src/components/Picture';
import { Price } from '../../src/components/Price';
import { ProgressBar } from '../../src/components/ProgressBar';
import { Text } from '../../src/components/Text';
import { renderComponent } from './renderComponent';

const queryImage = () =>
  screen.queryByTestId('image', { includeHiddenElements: true });

describe('a Picture that failed to load', () => {
  beforeEach(() => {
    renderComponent(<Picture uri="first.png" />);
    fireEvent(queryImage(), 'error');
  });

  test('removes the image', () => {
    expect(queryImage()).toBeNull();
  });

  test('loads again when the connection returns', () => {
    act(() => {
      onlineManager.setOnline(false);
      onlineManager.setOnline(true);
    });
    expect(queryImage()).toHaveProp('uri', 'first.png');
  });

  test('loads the next URI when its cell is recycled', () => {
    screen.rerender(<Picture uri="second.png" />);
    expect(queryImage()).toHaveProp('uri', 'second.png');
  });
});

test.each([
  [{ amount: 2175 }, '2,175 VALORANT Points'],
  [{ amount: 0, currency: 'credits' }, '0 Kingdom Credits'],
  [{ amount: 875, isStruck: true }, 'Was 875 VALORANT Points'],
  [{ amount: null }, 'No price'],
])('a Price with %j is read as "%s"', (props, label) => {
  renderComponent(<Price {...props} />);
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test.each([
  [1 / 3, 33],
  [1.4, 100],
  [-1, 0],
  [NaN, 0],
])('a ProgressBar at %d reports %d percent', (progress, now) => {
  renderComponent(<ProgressBar label="XP" progress={progress} />);
  expect(
    screen.getByRole('progressbar', { name: 'XP' }),
  ).toHaveAccessibilityValue({ now });
});

test('an ItemTile includes its rarity in its accessible name', () => {
  renderComponent(
    <ItemTile
      title="Sunsworn"
      subtitle="Knife"
      rarity="ultra"
      imageUri={null}
      onPress={jest.fn()}
    />,
  );
  expect(screen.getByRole('button')).toHaveAccessibleName(
    'Sunsworn, Knife, Ultra',
  );
});

test('text that shrinks to fit has no fixed line height', () => {
  renderComponent(<Text adjustsFontSizeToFit>Shop</Text>);
  const { style } = screen.getByText('Shop').props;
  expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
});
