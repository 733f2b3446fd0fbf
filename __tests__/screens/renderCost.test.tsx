import { screen } from '@testing-library/react-native';
import { Countdown } from '../../src/screens/shop/ShopScreen/components/Countdown';
import { FlipCard } from '../../src/screens/shop/ShopScreen/components/FlipCard';
import { setUpApp } from '../support/native/appDriver';
import { advanceTime, advanceUntil } from '../support/native/virtualTime';

const app = setUpApp();

const listNativeViews = root =>
  root.findAll(element => typeof element.type === 'string');

/** The native views that `runAction` mounts or re-renders. A render gives a view a new props object. */
const listRenderedViews = async (runAction: () => Promise<unknown>) => {
  const previousProps = new Set(
    listNativeViews(screen.root).map(view => view.props),
  );
  await runAction();
  return listNativeViews(screen.root).filter(
    view => !previousProps.has(view.props),
  );
};

const countViewsOutside = (views, roots) => {
  const allowedViews = new Set(roots.flatMap(listNativeViews));
  return views.filter(view => !allowedViews.has(view)).length;
};

beforeEach(async () => {
  await app.signIn();
  await advanceUntil(() => screen.UNSAFE_getByType(Countdown));
  // Lets the launch settle, and ends well before the next minute changes the other timers.
  await advanceTime(3000);
  jest.setSystemTime(new Date().setSeconds(70));
  await advanceTime(1000);
});

test('a countdown tick re-renders only the countdown', async () => {
  const views = await listRenderedViews(() => advanceTime(1000));

  expect(views.length).toBeGreaterThan(0);
  expect(countViewsOutside(views, [screen.UNSAFE_getByType(Countdown)])).toBe(
    0,
  );
});

test('a reveal re-renders only its card and the counter', async () => {
  const views = await listRenderedViews(async () => {
    await app.press('button', /^Reveal offer 1/);
    await advanceTime(2000);
  });

  expect(
    countViewsOutside(views, [
      screen.UNSAFE_getAllByType(FlipCard)[0],
      screen.getByText('1 of 4 revealed'),
      screen.UNSAFE_getByType(Countdown),
    ]),
  ).toBe(0);
});

test('nothing re-renders while another tab hides the countdown', async () => {
  await app.press('tab', 'More');
  await advanceTime(3000);

  const views = await listRenderedViews(() => advanceTime(2000));

  expect(views.length).toBe(0);
});
