import { screen, userEvent } from '@testing-library/react-native';
import { Button } from '../../src/components/Button';
import { ChipRow } from '../../src/components/ChipRow';
import { SearchField } from '../../src/components/SearchField';
import { Segmented } from '../../src/components/Segmented';
import { Switch } from '../../src/components/Switch';
import { renderComponent } from './renderComponent';

test.each([
  [{}, 1],
  [{ isLoading: true }, 0],
  [{ isDisabled: true }, 0],
])('a Button with %j reports %d presses', async (props, callCount) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Save" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(onPress).toHaveBeenCalledTimes(callCount);
});

describe.each([
  ['Segmented', Segmented],
  ['ChipRow', ChipRow],
])('%s', (_name, Control) => {
  const options = [
    { value: 'history', label: 'History' },
    { value: 'progress', label: 'Progress' },
  ];
  const renderControl = onChange =>
    renderComponent(
      <Control
        label="View"
        options={options}
        value="history"
        onChange={onChange}
      />,
    );

  test('marks only the current option as checked', () => {
    renderControl(jest.fn());
    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'History',
    );
  });

  test('reports the value of a pressed option', async () => {
    const onChange = jest.fn();
    renderControl(onChange);
    await userEvent.press(screen.getByRole('radio', { name: 'Progress' }));
    expect(onChange).toHaveBeenCalledWith('progress');
  });
});

test('a Switch reports the opposite value', async () => {
  const onChange = jest.fn();
  renderComponent(<Switch label="Insights" value onChange={onChange} />);
  await userEvent.press(
    screen.getByRole('switch', { name: 'Insights', checked: true }),
  );
  expect(onChange).toHaveBeenCalledWith(false);
});

test('Clear empties a SearchField', async () => {
  const onChangeText = jest.fn();
  renderComponent(
    <SearchField label="Search" value="rifle" onChangeText={onChangeText} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Clear' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});
