import fc from 'fast-check';
import { sortAbilities } from '../../../src/modules/agents/abilities';
import { createRoster } from '../../../src/modules/agents/roster';
import { agentsSchema } from '../../../src/modules/catalogue/schema/gameplay';
import { entitlementsSchema } from '../../../src/modules/inventory/schema';
import { parseCapturedRows } from '../../support/capturedCatalogue';
import { describeWithCaptures } from '../../support/captures';

const EMPTY_INVENTORY = entitlementsSchema.parse({ EntitlementsByTypes: [] });

const createAgentEntry = (displayName, overrides = {}) => ({
  uuid: displayName.toLowerCase(),
  displayName,
  isPlayableCharacter: true,
  ...overrides,
});

test('starters and owned agents are unlocked', () => {
  const agents = agentsSchema.parse({
    data: [
      createAgentEntry('Vesper', { isBaseContent: true }),
      createAgentEntry('Rook'),
      createAgentEntry('Flint'),
    ],
  });

  expect(
    createRoster(agents, { ...EMPTY_INVENTORY, agentIds: ['flint'] }),
  ).toMatchObject([
    { name: 'Flint', isUnlocked: true },
    { name: 'Rook', isUnlocked: false },
    { name: 'Vesper', isUnlocked: true },
  ]);
});

test('the unplayable duplicate of an agent is not listed', () => {
  const agents = agentsSchema.parse({
    data: [
      createAgentEntry('Rook', {
        uuid: 'duplicate',
        isPlayableCharacter: false,
      }),
      createAgentEntry('Rook'),
    ],
  });

  expect(createRoster(agents, EMPTY_INVENTORY)).toMatchObject([{ id: 'rook' }]);
});

test('abilities follow the ability bar, with an unknown slot last', () => {
  const slots = [
    'Grenade',
    'Ability1',
    'Ability2',
    'Ultimate',
    'Passive',
    'New',
  ];

  fc.assert(
    fc.property(
      fc.shuffledSubarray(slots, { minLength: slots.length }),
      shuffledSlots => {
        const abilities = shuffledSlots.map(slot => ({
          slot,
          name: slot,
          description: '',
          imageUrl: null,
        }));

        expect(sortAbilities(abilities).map(({ slot }) => slot)).toEqual(slots);
      },
    ),
  );
});

describeWithCaptures('with the recorded catalogue', () => {
  test('a new player has the five starters', () => {
    const roster = createRoster(parseCapturedRows('agents'), EMPTY_INVENTORY);

    expect(
      roster.filter(agent => agent.isUnlocked).map(agent => agent.name),
    ).toEqual(['Brimstone', 'Jett', 'Phoenix', 'Sage', 'Sova']);
  });
});
