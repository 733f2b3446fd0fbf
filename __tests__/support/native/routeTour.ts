import { screen } from '@testing-library/react-native';
import { Skeleton } from '../../../src/components/Skeleton';
import { createNavigator } from './navigation';
import type { TourRoute } from './routes';
import { advanceUntil } from './virtualTime';

/** The strings outside any `Text`, which a phone refuses but the test renderer accepts. */
const listRawStrings = node => {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : (node.children ?? []).flatMap(listRawStrings);
};

/** Waits until `view` has no skeleton, each of `texts`, and none of `absentTexts`. */
export const waitForTexts = async (
  view,
  { name, texts, absentTexts = [], timeoutMs = undefined },
) => {
  await advanceUntil(
    () =>
      expect({
        name,
        skeletonCount: view.UNSAFE_queryAllByType(Skeleton).length,
        texts: [...texts, ...absentTexts].filter(
          text => view.queryAllByText(text).length > 0,
        ),
      }).toEqual({ name, skeletonCount: 0, texts }),
    timeoutMs,
  );
  expect([screen.toJSON()].flat().flatMap(listRawStrings)).toEqual([]);
};

const getLoadedTexts = (route: TourRoute) => ({
  texts: [route.content],
  absentTexts: ['Try again'],
});

/** Opens and closes each route. By default it expects the content and no failure. */
export const visitRoutes = async (
  routes: TourRoute[],
  getExpectedTexts = getLoadedTexts,
) => {
  const { openScreen, returnToTabs } = await createNavigator();
  for (const route of routes) {
    await waitForTexts(openScreen(route), {
      name: route.name,
      ...getExpectedTexts(route),
    });
    returnToTabs();
  }
};
