import {
  useIsMutating,
  useMutation,
  useMutationState,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Resource } from '../../hooks/types';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useScope } from '../../services/account/context';
import { getLoadoutUndoStore } from '../../store/loadoutUndo.store';
import { loadoutQuery } from './api';
import { mergeChange } from './changes';
import { editLoadout } from './editQueue';
import type { Loadout, LoadoutEdit } from './types';

const EDIT_MUTATION_KEY = ['editLoadout'];

export const useEditLoadout = () => {
  const scope = useScope();
  return useMutation({
    mutationKey: EDIT_MUTATION_KEY,
    mutationFn: (edit: LoadoutEdit) => editLoadout(scope, edit),
  });
};

export const useIsSaving = () =>
  useIsMutating({ mutationKey: EDIT_MUTATION_KEY }) > 0;

/** The changes that are queued or being written, oldest first. */
const usePendingChanges = () =>
  useMutationState({
    filters: { mutationKey: EDIT_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as LoadoutEdit).change,
  });

/** Includes the pending changes, so an edit shows at once and disappears if its write fails. */
export const useLoadout = (): Resource<Loadout> => {
  const resource = useStoredQuery(loadoutQuery);
  const pendingChanges = usePendingChanges();
  const data = useMemo(
    () => resource.data && pendingChanges.reduce(mergeChange, resource.data),
    [resource.data, pendingChanges],
  );
  return { ...resource, data };
};

/** Null while offline, during a write, and once the loadout has changed in the game. */
export const useUndoChange = (loadout: Loadout) => {
  const undo = useStore(getLoadoutUndoStore(useScope()));
  const isOnline = useIsOnline();
  const isSaving = useIsSaving();
  return isOnline && !isSaving && undo?.version === loadout.version
    ? undo.change
    : null;
};
