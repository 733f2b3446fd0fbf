import type { Palette } from './types';

export const PALETTES = {
  violet: ['#B79CFF', '#7742F0', '#2E1478', '#5CF2E0', '#F2C879'],
  pink: ['#FFC9E6', '#F2549F', '#701A62', '#8DF6FF', '#FFE9D6'],
  orange: ['#FFC078', '#F0582B', '#611229', '#FFF08A', '#F5D9B0'],
  blue: ['#9BDCFF', '#2A82EE', '#122A78', '#B8FFF4', '#E4ECF8'],
  green: ['#A5F2CB', '#17A67C', '#08454A', '#EBFF8F', '#E8C98A'],
  gold: ['#FFF3C2', '#E6AC2E', '#73420F', '#FFFFFF', '#FFF8E6'],
  white: ['#FFFFFF', '#C9CBE3', '#575A86', '#FF6FA5', '#F2C879'],
  cyan: ['#D2FBFF', '#2FBFD6', '#0F4666', '#FFFFFF', '#DCE6F5'],
  indigo: ['#A9B4FF', '#4450D8', '#171A5C', '#FFE45C', '#D5DAF2'],
  red: ['#FFB0A8', '#E23350', '#560F30', '#FFE0A3', '#F7D6C4'],
  steel: ['#B9BFD0', '#666D85', '#24273A', '#9FE8FF', '#CDD2E0'],
  bronze: ['#F2CFA3', '#B5763C', '#4D2A17', '#9CF5DC', '#FBE9CF'],
} satisfies Record<string, Palette>;

export const ALL_PALETTES: Palette[] = Object.values(PALETTES);
export const FINISHES = [
  'stars',
  'shards',
  'shards',
  'waves',
  'waves',
  'shards',
  'stars',
  'waves',
];
export const SKIN_TONES = ['#D9A07C', '#F2C9A8', '#B47852', '#85553A'];
export const AGENT_SHAPES = ['agent', 'agent-hood', 'agent-visor'];
export const CHARM_SHAPES = [
  'charm-cat',
  'charm',
  'charm-gem',
  'charm-ghost',
  'charm-shroom',
  'charm-bolt',
];
