import { TEST_LOGINS } from '../client/logins';
import { createRandom, createUuid } from '../utils/random';
import { MODIFIERS, NOUNS } from './accessoryWords';
import { translateText } from './text';

const FRIEND_NAMES = ['quietfern', 'Okapi Nine'];

const STRANGER_NAMES = [
  'tinmoth',
  'Juno Vale',
  'Halfpenny',
  'Brisket',
  'lowtide',
  'Pale Kite',
  'Sir Whiffsalot',
  'mango static',
  'Dry Peek',
  'oatmilk',
  'Velvet Badger',
  'João Trovão',
  'kopi susu',
  'ゆきだるま',
  'แมวส้ม',
  '새벽고양이',
  'Тихий Ёж',
  'WWWWWWWWWWWWWWWW',
  'Eco Frog',
  'last bullet',
];

const createPuuid = (gameName: string) => createUuid('player', gameName);

/** They share a party with the signed-in player in every team match. */
export const FRIEND_PUUIDS = FRIEND_NAMES.map(createPuuid);
export const STRANGER_PUUIDS = STRANGER_NAMES.map(createPuuid);

const NAMES_BY_PUUID = new Map(
  [...FRIEND_NAMES, ...STRANGER_NAMES].map(name => [createPuuid(name), name]),
);

export const getPlayerName = (puuid: string) => {
  const login = TEST_LOGINS.find(candidate => candidate.puuid === puuid);
  if (login) {
    return { gameName: login.gameName, tag: login.tag };
  }
  const random = createRandom('name', puuid);
  const generatedName = [MODIFIERS, NOUNS]
    .map(words => translateText(random.pickOne(words)))
    .join(random.pickOne(['', ' ']));
  return {
    gameName: NAMES_BY_PUUID.get(puuid) ?? generatedName,
    tag: String(random.nextInteger(1000, 9999)),
  };
};
