import { decodeFile } from '../../../dev/tools/decode/decodeFile';
import { MELEE_WEAPON_ID } from '../../../src/config/itemTypes';
import { diffLoadouts } from '../../../src/modules/loadout/changes';
import { resolveChange } from '../../../src/modules/loadout/resolveChange';
import {
  loadoutDocumentSchema,
  patchRawLoadout,
} from '../../../src/modules/loadout/schema';
import { parseResponse } from '../../../src/services/api/schema';
import {
  describeWithCaptures,
  getCapturePath,
  listCaptures,
  readCapture,
} from '../../support/captures';
import { createCharm, EMPTY_INVENTORY } from './arbitraries';
import { listChangedPaths, listCharmPaths } from './listChangedPaths';

const charm = createCharm('cat');

const setCharm = (response, weaponId, newCharm) => {
  const { raw, loadout } = parseResponse(loadoutDocumentSchema, response);
  const { target } = resolveChange(
    loadout,
    { guns: [{ weaponId, charm: newCharm }] },
    { inventory: { ...EMPTY_INVENTORY, charms: [charm] }, skins: [] },
  );
  return patchRawLoadout(raw, diffLoadouts(loadout, target));
};

const bareGun = { ID: 'RIFLE', SkinID: 'A', SkinLevelID: 'B', ChromaID: 'C' };

test('removing a charm deletes its three keys and keeps the case of other ids', () => {
  const gun = {
    ...bareGun,
    CharmID: 'D',
    CharmLevelID: 'E',
    CharmInstanceID: 'F',
  };
  const body = setCharm(
    { Version: 1, Guns: [gun], Identity: {} },
    'rifle',
    null,
  );
  expect(body).toStrictEqual({ Version: 1, Guns: [bareGun], Identity: {} });
});

test('rows that are not guns are written back unchanged', () => {
  const response = {
    Version: 1,
    Guns: [null, 'text', { ID: 7 }, bareGun],
    Identity: {},
  };
  expect(
    listChangedPaths(response, setCharm(response, 'rifle', charm)),
  ).toEqual(listCharmPaths(3));
});

test.each([
  ['the root', null],
  ['Version', { Guns: [bareGun], Identity: {} }],
  ['Identity', { Version: 1, Guns: [bareGun] }],
  ['Guns', { Version: 1, Guns: [{ WeaponID: 'rifle' }], Identity: {} }],
])('a response that is invalid at %s is unreadable', (path, response) => {
  expect(() => parseResponse(loadoutDocumentSchema, response)).toThrow(
    `Unexpected response at ${path}:`,
  );
});

describeWithCaptures.each(listCaptures('publisher/playerloadout'))(
  '%s',
  capturePath => {
    test("a charm swap on any gun changes only that gun's three charm keys", () => {
      const response = readCapture(capturePath);
      expect.assertions(response.Guns.length - 1);
      response.Guns.forEach((gun, gunIndex) => {
        if (gun.ID !== MELEE_WEAPON_ID) {
          const body = setCharm(readCapture(capturePath), gun.ID, charm);
          expect(listChangedPaths(response, body)).toEqual(
            listCharmPaths(gunIndex),
          );
        }
      });
    });

    test('decode prints every gun with its skin and charm', () => {
      const { Version, Guns, Identity } = readCapture(capturePath);
      expect(
        decodeFile('playerloadout', getCapturePath(capturePath)),
      ).toMatchObject({
        version: Version,
        cardId: Identity.PlayerCardID,
        titleId: Identity.PlayerTitleID,
        guns: Guns.map(gun => ({
          weaponId: gun.ID,
          skin: { skinId: gun.SkinID },
          charm: gun.CharmID ? { instanceId: gun.CharmInstanceID } : null,
        })),
      });
    });
  },
);
