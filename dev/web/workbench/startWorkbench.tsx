import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { Root } from 'react-dom/client';
import { getTheme } from '../../../src/theme';
import { createStandInControl } from '../../stand-in/client/control';
import { Workbench } from './Workbench';
import './layout.css';
import './controls.css';
import './outputs.css';

/** Exposes the app's dark theme to the style sheets, as `--bg`, `--text2` and so on. */
const defineColorVariables = () => {
  const { colors, accent } = getTheme('dark', 'violet', 'en');
  for (const [name, color] of Object.entries({ ...colors, ...accent })) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
};

export const startWorkbench = (root: Root, standInUrl: string) => {
  defineColorVariables();
  root.render(
    <QueryClientProvider
      client={
        new QueryClient({
          defaultOptions: {
            queries: { networkMode: 'always', retry: false },
            mutations: { networkMode: 'always' },
          },
        })
      }
    >
      <Workbench control={createStandInControl(standInUrl)} />
    </QueryClientProvider>,
  );
};
