import { screen, userEvent } from '@testing-library/react-native';
import { OpenSignInContext } from '../../src/components/OpenSignInContext';
import { ResourceView } from '../../src/components/ResourceView';
import { Text } from '../../src/components/Text';
import { Failure } from '../../src/services/failure';
import { SkeletonGrid } from '../../src/components/SkeletonGrid';
import { renderComponent } from './renderComponent';

const renderResource = ({ data, failureKind }) => {
  const reload = jest.fn(async () => {});
  const openSignIn = jest.fn();
  const resource = {
    data,
    failure: failureKind ? new Failure(failureKind, 'Load failed') : null,
    updatedAt: new Date('2027-01-07T14:05').getTime(),
    reload,
  };
  renderComponent(
    <OpenSignInContext value={openSignIn}>
      <ResourceView
        resource={resource}
        skeleton={<SkeletonGrid rowCount={2} height={40} />}
        empty={<Text>No matches</Text>}
      >
        {maps => <Text>{maps.join()}</Text>}
      </ResourceView>
    </OpenSignInContext>,
  );
  return { reload, openSignIn };
};

test('shows the skeleton while there is no data', () => {
  renderResource({});
  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

test('shows the empty state for an empty array', () => {
  renderResource({ data: [] });
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test.each([
  ['offline', 'Offline, last updated 14:05'],
  ['busy', 'Servers busy'],
])(
  'keeps the content under a notice after a failure of kind %s',
  (failureKind, message) => {
    renderResource({ data: ['Kiln'], failureKind });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByText('Kiln')).toBeOnTheScreen();
  },
);

test('replaces the skeleton with the cause when the first load fails', () => {
  renderResource({ failureKind: 'signInRequired' });
  expect(screen.getByText('Sign in again')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test.each([[undefined], [['Kiln']]])(
  'Try again reloads when the data is %j',
  async data => {
    const { reload } = renderResource({ data, failureKind: 'server' });
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(reload).toHaveBeenCalledTimes(1);
  },
);

test('an expired session offers sign-in', async () => {
  const { openSignIn } = renderResource({ failureKind: 'signInRequired' });
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(openSignIn).toHaveBeenCalledTimes(1);
});
