/** The publisher's item type ids. Items of type `skin` and `charm` are identified by a level id. */
export const ITEM_TYPE_IDS = {
  skin: 'e7c63390-eda7-46e0-bb7a-a6abdacd2433',
  variant: '3ad1b2b2-acdb-4524-852f-954a76ddae0a',
  charm: 'dd3bf334-87f3-40bd-b043-682a57a8dc3a',
  card: '3f296c07-64c3-494c-923b-fe692a4fa1bd',
  title: 'de7caa6b-adf7-4588-bbd1-143831e786c6',
  spray: 'd5f120f8-ff8c-4aac-92ea-f2b5acbe9475',
  flex: '03a572de-4234-31ed-d344-ababa488f981',
  agent: '01bb38e1-da47-4e6a-9b3d-945fe4655707',
  pass: 'f85cb6f7-33e5-4dc8-b609-ec7212301948',
} as const;

export const MELEE_WEAPON_ID = '2f59173c-4bed-b6c3-2191-dea9b58be9c7';
