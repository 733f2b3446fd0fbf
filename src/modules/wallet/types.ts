import type { Currency } from '../../config/currencies';

export type Wallet = Record<Currency, number>;
