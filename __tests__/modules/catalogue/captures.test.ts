import { parseCapturedRows } from '../../support/capturedCatalogue';
import { describeWithCaptures } from '../../support/captures';

describeWithCaptures('the recorded catalogue', () => {
  test.each(
    Object.entries({
      weapons: 19,
      skins: 1073,
      charms: 619,
      cards: 693,
      sprays: 688,
      titles: 269,
      bundles: 220,
      currencies: 4,
      agents: 26,
      maps: 19,
      ranks: 28,
      acts: 33,
      passes: 29,
    }),
  )('table %s has %i rows', (name, rowCount) => {
    expect(parseCapturedRows(name)).toHaveLength(rowCount);
  });

  describe.each(['weapons', 'weapons.zh-CN'])(
    'every skin, level and variant in %s',
    fileName => {
      const listEntries = () => [
        ...parseCapturedRows('skins', fileName),
        ...parseCapturedRows('skinDetails', fileName).flatMap(detail => [
          ...detail.levels,
          ...detail.variants,
        ]),
      ];

      test('has a picture', () => {
        expect(listEntries().filter(entry => entry.imageUrl === null)).toEqual(
          [],
        );
      });

      test('has a name with no line break or stray space', () => {
        expect(
          listEntries().filter(entry => !/^\S+( \S+)*$/.test(entry.name)),
        ).toEqual([]);
      });
    },
  );

  test('the unplayable duplicate agent is dropped', () => {
    const names = parseCapturedRows('agents', 'agents.unfiltered.zh-TW').map(
      agent => agent.name,
    );

    expect(names).toEqual([...new Set(names)]);
  });

  test('ranks are on the current scale', () => {
    expect(parseCapturedRows('ranks').find(rank => rank.id === '21').name).toBe(
      'Ascendant 1',
    );
  });
});
