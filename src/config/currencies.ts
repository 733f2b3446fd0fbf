export const CURRENCIES = ['points', 'radianite', 'credits'] as const;

export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_IDS: Record<Currency, string> = {
  points: '85ad13f7-3d1b-5128-9eb2-7cd8ee0b5741',
  radianite: 'e59aa87c-4cbf-517a-5983-6e81511be9b7',
  credits: '85ca954a-41f2-ce94-9b45-8ca3dd39a00d',
};
