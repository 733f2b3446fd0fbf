import { useMemo, useState } from 'react';
import {
  applySkinFilters,
  DEFAULT_SKIN_FILTERS,
} from '../../../modules/skins/filters';
import type { SkinListing } from '../../../modules/skins/types';

export const useSkinFilters = (skins: readonly SkinListing[]) => {
  const [filters, setFilters] = useState(DEFAULT_SKIN_FILTERS);
  const filteredSkins = useMemo(
    () => applySkinFilters(skins, filters),
    [skins, filters],
  );
  const clearFilters = () =>
    setFilters({ ...DEFAULT_SKIN_FILTERS, sortOrder: filters.sortOrder });

  return { filters, filteredSkins, setFilters, clearFilters };
};
