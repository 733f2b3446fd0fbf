import { SOURCES_BY_TABLE } from '../../src/modules/catalogue/api';
import { createCatalogueTable } from '../../src/modules/catalogue/tables';
import type { Skin, Weapon } from '../../src/modules/catalogue/types';
import { readCapture } from './captures';

/** The rows that the app's parser makes of a recorded catalogue response. */
export const parseCapturedRows = (
  name,
  fileName = SOURCES_BY_TABLE[name].path,
) =>
  SOURCES_BY_TABLE[name].schema
    .parse(readCapture(`catalogue/${fileName}.json`))
    .filter(chunk => chunk.name === name)
    .flatMap(chunk => chunk.rows);

export const parseCapturedSources = () => ({
  skins: createCatalogueTable<Skin>(parseCapturedRows('skins')),
  weapons: createCatalogueTable<Weapon>(parseCapturedRows('weapons')),
  rewardLevels: createCatalogueTable(parseCapturedRows('rewardSkinLevels')),
});
