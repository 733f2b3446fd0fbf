import { createCollection } from '../../../src/modules/collection/createCollection';
import { createItemSearch } from '../../../src/modules/collection/search';
import { entitlementsSchema } from '../../../src/modules/inventory/schema';
import { listCollectibleSkins } from '../../../src/modules/skins/listings';
import { parseCapturedSources } from '../../support/capturedCatalogue';
import { describeWithCaptures, readCapture } from '../../support/captures';

describeWithCaptures('with the recorded catalogue', () => {
  let sources;
  let skins;

  beforeAll(() => {
    sources = parseCapturedSources();
    skins = listCollectibleSkins(sources);
  });

  test('the standard and random skins of the 19 weapons are not listed', () => {
    expect(skins).toHaveLength(1073 - 2 * 19);
  });

  test.each([
    ['Reaver Vandal', { amount: 1775, isEstimate: true }],
    // The catalogue rates every melee skin Exclusive.
    ['Elderflame Dagger', { amount: 4350, isEstimate: true }],
    ['Comet Odin', null],
    ['Final Chamber Classic', null],
  ])('the price of %s is %j', (name, expectedPrice) => {
    expect(skins.find(skin => skin.name === name).price).toEqual(expectedPrice);
  });

  test('a melee skin is found by its weapon', () => {
    expect(
      createItemSearch(skins)('reaver melee').map(skin => skin.name),
    ).toContain('Reaver Karambit');
  });

  test('a recorded collection holds each skin that has an owned level', () => {
    const inventory = entitlementsSchema.parse(
      readCapture(
        'publisher/entitlements/all-types-large-account-2022-06.json',
      ),
    );
    const expectedIds = new Set(
      inventory.skinLevelIds.map(id => sources.skins.findRow(id).id),
    );

    expect(
      createCollection(inventory, sources)
        .skins.map(skin => skin.id)
        .sort(),
    ).toEqual([...expectedIds].sort());
  });
});
