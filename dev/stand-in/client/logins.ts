export type Region = 'na' | 'latam' | 'br' | 'eu' | 'ap' | 'kr';

export type Username =
  'collector' | 'newcomer' | 'immortal' | 'placements' | 'cyrillic' | 'premier';

export type TestLogin = {
  username: Username;
  password: string;
  puuid: string;
  gameName: string;
  tag: string;
  region: Region;
};

const password = 'stand-in';

export const TEST_LOGINS: readonly TestLogin[] = [
  {
    username: 'collector',
    password,
    puuid: '7c1e5a90-3b42-4d6f-9a18-c011ec700001',
    gameName: 'Marrowlight',
    tag: '0420',
    region: 'eu',
  },
  {
    username: 'newcomer',
    password,
    puuid: '2f8d04b7-61ac-4e35-8b72-5d93a1e60002',
    gameName: 'second wind',
    tag: 'eco',
    region: 'na',
  },
  {
    username: 'immortal',
    password,
    puuid: 'b49a7e13-d805-42c9-a6f1-08e7c35b0003',
    gameName: 'Tiny Anvil',
    tag: '777',
    region: 'kr',
  },
  {
    username: 'placements',
    password,
    puuid: '58e3c6d2-9f70-4b1a-b34d-e62f19a80004',
    gameName: 'Niño Cometa',
    tag: 'LAS',
    region: 'latam',
  },
  {
    username: 'cyrillic',
    password,
    puuid: 'e07b92f5-24d1-4c88-9e56-7ab4d0c30005',
    gameName: 'ПолуночныйЯстреб',
    tag: 'ЖУК',
    region: 'br',
  },
  {
    username: 'premier',
    password,
    puuid: '93d6f148-7ae9-4057-82cb-41f85e9d0006',
    gameName: 'Night Ferry',
    tag: 'BUS',
    region: 'ap',
  },
];
