export const REGIONS = ['na', 'eu', 'ap', 'kr', 'latam', 'br'] as const;

export type Region = (typeof REGIONS)[number];
