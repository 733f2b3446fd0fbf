/** Ids that clients hard-code, so they equal the real service's. */
export const CURRENCY_IDS = {
  valorantPoints: '85ad13f7-3d1b-5128-9eb2-7cd8ee0b5741',
  radianite: 'e59aa87c-4cbf-517a-5983-6e81511be9b7',
  kingdomCredits: '85ca954a-41f2-ce94-9b45-8ca3dd39a00d',
  agentTokens: 'f08d4ae3-939c-4576-ab26-09ce1f23bb37',
};

export const ITEM_TYPE_IDS = {
  skin: 'e7c63390-eda7-46e0-bb7a-a6abdacd2433',
  chroma: '3ad1b2b2-acdb-4524-852f-954a76ddae0a',
  charm: 'dd3bf334-87f3-40bd-b043-682a57a8dc3a',
  card: '3f296c07-64c3-494c-923b-fe692a4fa1bd',
  title: 'de7caa6b-adf7-4588-bbd1-143831e786c6',
  spray: 'd5f120f8-ff8c-4aac-92ea-f2b5acbe9475',
  flex: '03a572de-4234-31ed-d344-ababa488f981',
  agent: '01bb38e1-da47-4e6a-9b3d-945fe4655707',
  contract: 'f85cb6f7-33e5-4dc8-b609-ec7212301948',
};

export const SKIN_SOCKET_ID = 'bcef87d6-209b-46c6-8b19-fbe40bd95abc';
export const CHARM_SOCKET_ID = '77258665-71d1-4623-bc72-44db9bd5b3b3';
export const MELEE_WEAPON_ID = '2f59173c-4bed-b6c3-2191-dea9b58be9c7';
export const STANDARD_THEME_ID = '5a629df4-4765-0214-bd40-fbb96542941f';
export const RANDOM_FAVORITE_THEME_ID = '0d7a5bfb-4850-098e-1821-d989bbfd58a8';
export const CURRENT_RANK_TABLE_ID = '03621f52-342b-cf4e-4f86-9350a49c6d04';
export const BLANK_TITLE_ID = 'd13e579c-435e-44d4-cec2-6eae5a3c5ed4';
export const DEFAULT_CARD_ID = '9fb348bc-41a0-91ad-8a3e-818035c4e561';
export const NIL_UUID = '00000000-0000-0000-0000-000000000000';
