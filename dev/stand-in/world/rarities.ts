export const RARITIES = {
  select: {
    id: '12683d76-48d7-84a3-4e09-6985794f0445',
    name: 'Select|Pilihan|Selecta|Selecionada|セレクト|ซีเล็กต์',
    color: '5a9fe2',
    gunCost: 875,
  },
  deluxe: {
    id: '0cebb8be-46d7-c12a-d306-e9907bfc5a25',
    name: 'Deluxe|Mewah|de Lujo|de Luxo|デラックス|ดีลักซ์',
    color: '009587',
    gunCost: 1275,
  },
  premium: {
    id: '60bca009-4182-7998-dee7-b8a2558dc369',
    name: 'Premium|Premium|Prémium|Premium|プレミアム|พรีเมียม',
    color: 'd1548d',
    gunCost: 1775,
  },
  exclusive: {
    id: 'e046854e-406c-37f4-6607-19a9ba8426fc',
    name: 'Exclusive|Eksklusif|Exclusiva|Exclusiva|エクスクルーシブ|เอ็กซ์คลูซีฟ',
    color: 'f5955b',
    gunCost: 2175,
  },
  ultra: {
    id: '411e4a55-4e59-7757-41f0-86a53f101bb5',
    name: 'Ultra|Ultra|Ultra|Ultra|ウルトラ|อัลตรา',
    color: 'fad663',
    gunCost: 2475,
  },
};

export type Rarity = keyof typeof RARITIES;
