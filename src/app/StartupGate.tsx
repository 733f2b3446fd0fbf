import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { FailureCard } from '../components/FailureCard';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { STALE_TIMES } from '../config/staleTimes';
import { useServices } from '../services/context';
import { AppearanceProvider } from './AppearanceProvider';
import { loadStoredState } from './loadStoredState';
import { preloadShop } from './preloadShop';

/** Renders nothing until the stored state is loaded, so that the first frame has the right theme. */
export const StartupGate = ({ children }: PropsWithChildren) => {
  const services = useServices();
  const { status, error, refetch } = useQuery(
    {
      queryKey: ['startup'],
      queryFn: async () => {
        await loadStoredState(services);
        await preloadShop(services);
        return null;
      },
      staleTime: STALE_TIMES.never,
    },
    services.queryClient,
  );

  if (status === 'pending') {
    return null;
  }
  return (
    <AppearanceProvider>
      {status === 'success' ? (
        children
      ) : (
        <Screen>
          <ScrollContent>
            <FailureCard error={error} onRetry={refetch} />
          </ScrollContent>
        </Screen>
      )}
    </AppearanceProvider>
  );
};
