import { toFailure } from '../services/failure';
import type { QueryState, Resource } from './types';

/** For a query that reads the device and therefore works offline. */
export const toLocalResource = <Data>({
  data,
  error,
  refetch,
}: QueryState<Data>): Resource<Data> => ({
  data,
  failure: error ? toFailure(error) : null,
  updatedAt: null,
  reload: () => refetch(),
});

/** `mapData` runs on every render; memoize the result where it is expensive. */
export const mapResource = <Data, Mapped>(
  resource: Resource<Data>,
  mapData: (data: Data) => Mapped,
): Resource<Mapped> => ({
  ...resource,
  data: resource.data === undefined ? undefined : mapData(resource.data),
});

/** Has data once every part has; reports the first failure and the oldest update time. */
export const combineResources = <Data extends object>(resourcesByName: {
  [Name in keyof Data]: Resource<Data[Name]>;
}): Resource<Data> => {
  const entries = Object.entries<Resource<unknown>>(resourcesByName);
  const parts = entries.map(([, part]) => part);
  const updateTimes = parts.flatMap(part => part.updatedAt ?? []);
  const missingParts = parts.filter(part => part.data === undefined);
  // While a part is loading, another part's stale-data failure must not replace the skeleton.
  const decidingParts = missingParts.length > 0 ? missingParts : parts;

  return {
    data:
      missingParts.length > 0
        ? undefined
        : (Object.fromEntries(
            entries.map(([name, part]) => [name, part.data]),
          ) as Data),
    failure: decidingParts.find(part => part.failure)?.failure ?? null,
    updatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : null,
    reload: () => Promise.all(parts.map(part => part.reload())),
  };
};
