import type { AccentName } from './names';

export interface Accent {
  /** Gradient start. */
  from: string;
  /** Gradient end. */
  to: string;
  /** Text on the gradient. */
  onAccent: string;
  textOnDark: string;
  textOnLight: string;
  glow: string;
}

export const accents: Record<AccentName, Accent> = {
  violet: {
    from: '#6A35EB',
    to: '#A048E6',
    onAccent: '#FFFFFF',
    textOnDark: '#C3A6FF',
    textOnLight: '#6129DC',
    glow: '#CB7BF5',
  },
  blue: {
    from: '#2447E6',
    to: '#1673DB',
    onAccent: '#FFFFFF',
    textOnDark: '#8DBBFF',
    textOnLight: '#1A4FC9',
    glow: '#62B0FF',
  },
  teal: {
    from: '#1FC2B5',
    to: '#7CEBD2',
    onAccent: '#04211E',
    textOnDark: '#5FE3CE',
    textOnLight: '#00675F',
    glow: '#4FE0CB',
  },
  lime: {
    from: '#7FD13B',
    to: '#D3F56A',
    onAccent: '#142200',
    textOnDark: '#BDEB62',
    textOnLight: '#3B6600',
    glow: '#B5EA55',
  },
  amber: {
    from: '#FF9433',
    to: '#FFD066',
    onAccent: '#2B1500',
    textOnDark: '#FFC163',
    textOnLight: '#8A4700',
    glow: '#FFB84D',
  },
  rose: {
    from: '#C2164F',
    to: '#D62C7C',
    onAccent: '#FFFFFF',
    textOnDark: '#FF9BBD',
    textOnLight: '#B01248',
    glow: '#FF7FB0',
  },
};
