import notifee, { EventType } from 'react-native-notify-kit';
import { links } from '../../../src/services/phone/links';

/** Like the library on Android, the mock keeps a press until it is read. */
const mockUnreadPresses = [];

jest.mock('react-native', () => ({
  Linking: { addEventListener: jest.fn(), getInitialURL: async () => null },
}));
jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  EventType: { PRESS: 1 },
  default: {
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    getInitialNotification: async () => mockUnreadPresses.pop() ?? null,
  },
}));

const LINK = 'buyphase://shop?account=1';

const pressNotification = () => {
  const detail = { notification: { data: { link: LINK } } };
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  mockUnreadPresses.push(detail);
  return handleEvent({ type: EventType.PRESS, detail });
};

test('a press without a listener is the next initial link', async () => {
  await pressNotification();

  expect(await links.getInitialLink()).toBe(LINK);
});

test('a press with a listener goes only to that listener', async () => {
  const listener = jest.fn();
  const unsubscribe = links.subscribe(listener);
  await pressNotification();
  unsubscribe();

  expect(listener).toHaveBeenCalledWith(LINK);
  expect(await links.getInitialLink()).toBeNull();
});
