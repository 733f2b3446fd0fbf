import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FlipCard } from '../../../src/screens/shop/ShopScreen/components/FlipCard';
import { createStagger } from '../../../src/screens/shop/ShopScreen/stagger';
import { DeviceContext } from '../../../src/services/device/context';

const device = { triggerHaptic: jest.fn() };
const reserveDelay = () => 0;

const createCard = isFaceUp => (
  <DeviceContext value={device}>
    <FlipCard
      isFaceUp={isFaceUp}
      back={<Text>Back</Text>}
      face={<Text>Face</Text>}
      bloomColor="white"
      minHeight={192}
      reserveDelay={reserveDelay}
    />
  </DeviceContext>
);

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));
const queryMounted = text =>
  screen.queryByText(text, { includeHiddenElements: true });

beforeEach(() => {
  jest.useFakeTimers();
  device.triggerHaptic.mockClear();
});

afterEach(() => jest.useRealTimers());

test('only the visible side is mounted before and after a reveal', async () => {
  render(createCard(false));
  expect(queryMounted('Face')).toBeNull();

  screen.rerender(createCard(true));
  await advanceTime(1200);

  expect(queryMounted('Face')).not.toBeNull();
  expect(queryMounted('Back')).toBeNull();
});

test('the shake has a light haptic and the flip a medium one', async () => {
  render(createCard(false));
  await advanceTime(100);

  screen.rerender(createCard(true));
  await advanceTime(300);
  expect(device.triggerHaptic.mock.calls).toEqual([['light']]);

  await advanceTime(900);
  expect(device.triggerHaptic.mock.calls).toEqual([['light'], ['medium']]);
});

test('a card that mounts face up does not replay its reveal', async () => {
  render(createCard(true));
  expect(queryMounted('Back')).toBeNull();

  await advanceTime(1200);

  expect(device.triggerHaptic).not.toHaveBeenCalled();
});

test('simultaneous reveals are staggered, and a later one starts at once', () => {
  const reserveStaggeredDelay = createStagger();
  expect(Array.from({ length: 3 }, reserveStaggeredDelay)).toEqual([
    0, 110, 220,
  ]);

  jest.advanceTimersByTime(1000);

  expect(reserveStaggeredDelay()).toBe(0);
});
