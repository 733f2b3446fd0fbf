import { createRoot } from 'react-dom/client';
import { startApp } from './startApp';

const MIN_WORKBENCH_WIDTH = 760;

// Each Playwright worker has its own stand-in and passes its address in the query.
const standInUrl =
  new URLSearchParams(window.location.search).get('standIn') ??
  import.meta.env.VITE_STAND_IN_URL;

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}

const root = createRoot(container);

// The workbench's frame loads this same page, which then starts the app.
if (window.parent === window && window.innerWidth >= MIN_WORKBENCH_WIDTH) {
  void import('./workbench/startWorkbench').then(({ startWorkbench }) =>
    startWorkbench(root, standInUrl),
  );
} else {
  startApp(root, standInUrl);
}
