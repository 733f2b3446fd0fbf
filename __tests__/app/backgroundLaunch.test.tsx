import { render, waitFor } from '@testing-library/react-native';
import {
  createMemoryDevice,
  createPhoneState,
} from '../../dev/shared/memoryDevice';
import { AppProvider } from '../../src/app/AppProvider';

// Like iOS in the background, jest gives the real provider no window metrics and no layout event.
jest.unmock('react-native-safe-area-context');
jest.useFakeTimers();

test('a launch without a window registers the background task', async () => {
  const scheduleBackgroundTask = jest.fn(async () => undefined);
  const device = {
    ...createMemoryDevice(createPhoneState()),
    scheduleBackgroundTask,
  };
  const transport = jest.fn().mockRejectedValue(new Error('Network Error'));

  render(<AppProvider transport={transport} device={device} />);

  await waitFor(() => expect(scheduleBackgroundTask).toHaveBeenCalledTimes(1));
});
