import { createRoot } from 'react-dom/client';
import { startApp } from './startApp';

// Each Playwright worker has its own stand-in and passes its address in the query.
const standInUrl =
  new URLSearchParams(window.location.search).get('standIn') ??
  import.meta.env.VITE_STAND_IN_URL;

const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id "root"');
}

startApp(createRoot(container), standInUrl);
