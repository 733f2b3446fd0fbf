import { useQuery } from '@tanstack/react-query';
import { useRecordStore } from '../../hooks/useRecordStore';
import type { Resource } from '../../hooks/types';
import { useServices } from '../../services/context';
import { toFailure } from '../../services/failure';
import { getEditionStore } from '../../store/catalogue.store';
import { useLanguage } from '../settings/hooks';
import { getTableQueryOptions } from './tables';
import type { CatalogueTable, RowsByTable, TableName } from './types';
import { getUpdateQueryOptions } from './update';

/** Keeps the catalogue current while `enabled`; otherwise only observes the update. */
export const useCatalogueUpdate = ({ enabled }: { enabled: boolean }) => {
  const services = useServices();
  const { error, refetch } = useQuery(
    { ...getUpdateQueryOptions(services, useLanguage()), enabled },
    services.queryClient,
  );
  return { error, refetch };
};

/** Undefined while the marker is being read; null before the first download. */
export const useCatalogueEdition = () =>
  useRecordStore(getEditionStore(useServices())).data;

/** Reads one table on first use. `weaponId` selects a partition of `skinDetails`. */
export const useCatalogueTable = <Name extends TableName>(
  name: Name,
  weaponId?: string,
): Resource<CatalogueTable<RowsByTable[Name]>> => {
  const services = useServices();
  const edition = useCatalogueEdition();
  const update = useCatalogueUpdate({ enabled: false });
  const table = useQuery(
    {
      ...getTableQueryOptions(services, edition, name, weaponId),
      // The previous edition of the same table stays on screen while the new one is read.
      placeholderData: (previousTable, previousQuery) => {
        const previous = previousQuery?.queryKey[1];
        return previous?.name === name && previous.weaponId === weaponId
          ? previousTable
          : undefined;
      },
    },
    services.queryClient,
  );
  const { error, refetch } = edition ? table : update;

  return {
    data: table.data,
    failure: error ? toFailure(error) : null,
    updatedAt: null,
    reload: async () => error && refetch(),
  };
};
