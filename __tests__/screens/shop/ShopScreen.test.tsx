import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { setUpApp } from '../../support/native/appDriver';
import { advanceTime, advanceUntil } from '../../support/native/virtualTime';

const app = setUpApp();
const { harness } = app;

const getShop = () =>
  act(() => harness.standIn.getShop({ username: 'collector' }));

const countFaceDownCards = () =>
  screen.queryAllByRole('button', { name: /^Reveal offer/ }).length;

beforeEach(async () => {
  await app.signIn();
  await advanceUntil(() => expect(countFaceDownCards()).toBe(4));
});

test('a pressed card alone shows its skin', async () => {
  const { offers } = await getShop();

  await app.press('button', /^Reveal offer/);

  await advanceUntil(() => screen.getByText(offers[0].name));
  expect(countFaceDownCards()).toBe(3);
});

test('the pictures of the offers are fetched before they are revealed', async () => {
  await advanceTime(2000);
  const prefetchedUrls = [...app.prefetchedUrls];
  const earlierUrls = new Set(app.displayedUrls);

  await app.press('button', 'Reveal all');
  await advanceUntil(() => expect(countFaceDownCards()).toBe(0));

  const faceUrls = [...app.displayedUrls].filter(url => !earlierUrls.has(url));
  expect(faceUrls).toHaveLength(4);
  expect(prefetchedUrls).toEqual(faceUrls);
});

test('a return to the foreground after the reset shows the new shop', async () => {
  await app.press('button', 'Reveal all');
  await advanceUntil(() => expect(countFaceDownCards()).toBe(0));
  const { nextResetAt } = await getShop();

  app.setAppState('background');
  await act(() => harness.standIn.rotateShop());
  await act(() => harness.standIn.clearRequests());
  // No timer fires while the process is suspended.
  jest.setSystemTime(nextResetAt + 1000);
  app.setAppState('active');

  await advanceUntil(() => expect(countFaceDownCards()).toBe(4), 1000);
  expect(await act(() => harness.findRequests('storefront'))).toHaveLength(1);
});

test('pulling down refetches the shop, the wallet and the inventory', async () => {
  await advanceTime(2000);
  await act(() => harness.standIn.setNightMarket(true));
  await act(() => harness.standIn.clearRequests());
  const getControl = () => screen.UNSAFE_getByType(RefreshControl);

  fireEvent(getControl(), 'refresh');
  expect(getControl().props.refreshing).toBe(true);
  await advanceUntil(() => expect(getControl().props.refreshing).toBe(false));

  expect(screen.getByText(/^Night market$/i)).toBeOnTheScreen();
  const requests = await act(() => harness.findRequests('/store/'));
  expect(requests.map(({ path }) => path.split('/')[3]).sort()).toEqual([
    'entitlements',
    'storefront',
    'wallet',
  ]);
});
