import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { showFailureToast, showToast } from '../../src/components/toast';
import { ToastHost } from '../../src/components/ToastHost';
import { Failure } from '../../src/services/failure';
import { renderComponent } from './renderComponent';

jest.useFakeTimers();

beforeEach(() => {
  renderComponent(<ToastHost />);
});

test('a toast is announced to screen readers', () => {
  act(() => showToast({ message: 'Preset saved' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Preset saved',
  );
});

test('a toast lasts four seconds', () => {
  act(() => showToast({ message: 'Preset saved' }));
  act(() => jest.advanceTimersByTime(3999));
  expect(screen.getByText('Preset saved')).toBeOnTheScreen();
  act(() => jest.advanceTimersByTime(1));
  expect(screen.queryByText('Preset saved')).toBeNull();
});

test('pressing the action runs it and hides the toast', () => {
  const onPress = jest.fn();
  act(() =>
    showToast({ message: 'Applied', action: { label: 'Undo', onPress } }),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Applied')).toBeNull();
});

test('a failure toast names the cause', () => {
  act(() => showFailureToast(new Failure('busy', 'HTTP 429')));
  expect(screen.getByText('Servers busy')).toBeOnTheScreen();
});

test('an aborted operation shows no toast', () => {
  act(() => showFailureToast(new Failure('aborted', 'Account removed')));
  expect(screen.queryByText(/./)).toBeNull();
});
