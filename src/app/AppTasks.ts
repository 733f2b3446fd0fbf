import { useEffect } from 'react';
import { showFailureToast } from '../components/toast';
import { cleanUpAccounts } from '../modules/accounts/lifecycle';
import { useCatalogueUpdate } from '../modules/catalogue/hooks';
import { openLink } from '../modules/links/openLink';
import { useServices } from '../services/context';
import { Failure } from '../services/failure';
import { ignoreError } from '../utils/promises';
import { runBackgroundTask } from './runBackgroundTask';
import { startSystemSurfaceSync } from './systemSurfaces';

/** Work that belongs to no screen and starts after the first frame. */
export const AppTasks = () => {
  const services = useServices();

  useCatalogueUpdate({ enabled: true });

  useEffect(
    () =>
      services.subscribeToWriteFailures(() =>
        showFailureToast(new Failure('storage', 'A write failed')),
      ),
    [services],
  );

  useEffect(() => {
    cleanUpAccounts(services).catch(showFailureToast);
    // Rejects when the player has turned background refresh off in the system settings.
    services.device
      .scheduleBackgroundTask(() => runBackgroundTask(services))
      .catch(ignoreError);
  }, [services]);

  useEffect(() => startSystemSurfaceSync(services), [services]);

  useEffect(() => {
    const { links } = services.device;
    const handleLink = (link: string | null) => {
      if (link !== null) {
        openLink(services, link).catch(showFailureToast);
      }
    };
    links.getInitialLink().then(handleLink, ignoreError);
    return links.subscribe(handleLink);
  }, [services]);

  return null;
};
