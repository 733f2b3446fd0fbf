import { decodeFile } from '../../../dev/tools/decode/decodeFile';
import { contractsSchema } from '../../../src/modules/catalogue/schema/progression';
import { createChapters } from '../../../src/modules/pass/chapters';
import { storedContractsSchema } from '../../../src/modules/pass/records';
import { playerContractsSchema } from '../../../src/modules/pass/schema';
import { sumBy } from '../../../src/utils/collections';
import {
  describeWithCaptures,
  getCapturePath,
  listCaptures,
  readCapture,
} from '../../support/captures';

const CONTRACT_ROW = {
  ContractDefinitionID: 'PASS',
  ProgressionLevelReached: 3,
  ProgressionTowardsNextLevel: 10,
};

it.each([[undefined], ['changed'], [[{ MissionId: 1 }]]])(
  'keeps the pass when Missions is %j',
  Missions => {
    expect(
      playerContractsSchema.parse({ Contracts: [CONTRACT_ROW], Missions }),
    ).toEqual({
      progress: [{ contractId: 'pass', level: 3, xpIntoLevel: 10 }],
      missions: null,
      refillsAt: null,
    });
  },
);

describeWithCaptures('the contracts captures', () => {
  const capturePaths = listCaptures('publisher/contracts');
  const decodeCapture = capturePath =>
    storedContractsSchema.parse(
      decodeFile('contracts', getCapturePath(capturePath)),
    );

  it.each(capturePaths)('%s decodes without losing a row', capturePath => {
    const body = readCapture(capturePath);

    expect(decodeCapture(capturePath)).toMatchObject({
      progress: body.Contracts.map(row => ({
        level: row.ProgressionLevelReached,
      })),
      missions: body.Missions.map(row => ({ id: row.ID })),
      refillsAt: Date.parse(body.MissionMetadata.WeeklyRefillTime) || null,
    });
  });

  it('add up to the publisher’s total XP with the catalogue’s level costs', () => {
    const capturePath = 'publisher/contracts/weeklies-2023-07.json';
    const definition = contractsSchema
      .parse(readCapture('catalogue/contracts.json'))
      .find(chunk => chunk.name === 'passes')
      .rows.find(pass => pass.actId === '0981a882-4e7d-371a-70c4-c3b4f46c504a');
    const progress = decodeCapture(capturePath).progress.find(
      row => row.contractId === definition.id,
    );
    const { ContractProgression } = readCapture(capturePath).Contracts.find(
      row => row.ContractDefinitionID === definition.id,
    );

    expect(
      sumBy(
        createChapters(definition, progress, undefined),
        chapter => chapter.earnedXp,
      ),
    ).toBe(ContractProgression.TotalProgressionEarned);
  });
});
