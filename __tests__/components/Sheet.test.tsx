import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Field } from '../../src/components/Field';
import { Sheet } from '../../src/components/Sheet';
import { Text } from '../../src/components/Text';
import { renderComponent } from './renderComponent';

const createSheet = (isOpen, onClose = jest.fn()) => (
  <Sheet isOpen={isOpen} title="Presets" onClose={onClose}>
    <Text>Eco</Text>
  </Sheet>
);

afterEach(() => jest.restoreAllMocks());

test('Close calls onClose and leaves the decision to the owner', async () => {
  const onClose = jest.fn();
  renderComponent(createSheet(true, onClose));
  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Eco')).toBeOnTheScreen();
});

test('opens again after it was closed', async () => {
  renderComponent(createSheet(true));
  await screen.findByText('Eco');
  screen.rerender(createSheet(false));
  await waitFor(() => expect(screen.queryByText('Eco')).toBeNull());
  screen.rerender(createSheet(true));
  expect(await screen.findByText('Eco')).toBeOnTheScreen();
});

test('consumes the Android back button and calls onClose', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderComponent(createSheet(true, onClose));
  await screen.findByText('Eco');
  const [, handleBackPress] = addListener.mock.lastCall;
  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

const isHiddenFromTalkBack = text => {
  let node = screen.getByText(text, { includeHiddenElements: true });
  while (
    node &&
    node.props.importantForAccessibility !== 'no-hide-descendants'
  ) {
    node = node.parent;
  }
  return node !== null;
};

test('hides the page from TalkBack until it closes', async () => {
  const createPage = isOpen => (
    <>
      <Text>Weapons</Text>
      {createSheet(isOpen)}
    </>
  );
  renderComponent(createPage(true));
  await screen.findByText('Eco');
  expect(isHiddenFromTalkBack('Weapons')).toBe(true);
  screen.rerender(createPage(false));
  await waitFor(() => expect(isHiddenFromTalkBack('Weapons')).toBe(false));
});

test('hides the sheet below it from TalkBack', async () => {
  renderComponent(
    <>
      {createSheet(true)}
      <Sheet isOpen title="Rename" onClose={jest.fn()} />
    </>,
  );
  await screen.findByText('Rename', { includeHiddenElements: true });
  expect(['Eco', 'Rename'].map(isHiddenFromTalkBack)).toEqual([true, false]);
});

describe('a Field in a sheet, after typing "E" and then "Ec"', () => {
  const createForm = value => (
    <Sheet isOpen title="Presets" onClose={jest.fn()}>
      <Field label="Name" value={value} />
    </Sheet>
  );

  beforeEach(async () => {
    renderComponent(createForm(''));
    const input = await screen.findByLabelText('Name');
    fireEvent.changeText(input, 'E');
    fireEvent.changeText(input, 'Ec');
  });

  test('keeps the latest text when an earlier value arrives late', () => {
    screen.rerender(createForm('E'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ec');
  });

  test('shows a value that the owner sets', () => {
    screen.rerender(createForm('Full buy'));
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Full buy');
  });
});
