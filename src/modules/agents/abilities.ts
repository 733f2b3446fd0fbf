import type { Ability } from './types';

/** The order of the game's ability bar. The catalogue's order differs from agent to agent. */
const SLOT_ORDER = ['Grenade', 'Ability1', 'Ability2', 'Ultimate', 'Passive'];

const getSlotIndex = ({ slot }: Ability) =>
  SLOT_ORDER.includes(slot) ? SLOT_ORDER.indexOf(slot) : SLOT_ORDER.length;

export const sortAbilities = (abilities: readonly Ability[]) =>
  [...abilities].sort((a, b) => getSlotIndex(a) - getSlotIndex(b));
