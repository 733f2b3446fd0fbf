import { sortByKeyOrder } from '../../utils/collections';
import type { Ability } from './types';

/** The order of the game's ability bar. The catalogue's order differs from agent to agent. */
const SLOT_ORDER = ['Grenade', 'Ability1', 'Ability2', 'Ultimate', 'Passive'];

export const sortAbilities = (abilities: readonly Ability[]) =>
  sortByKeyOrder(abilities, SLOT_ORDER, ability => ability.slot);
