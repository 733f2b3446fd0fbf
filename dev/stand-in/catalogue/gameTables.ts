import { getCyclic } from '../utils/collections';
import { createUuid } from '../utils/random';
import { AGENTS, type Agent } from '../world/agents';
import { CURRENT_RANK_TABLE_ID } from '../world/ids';
import { MAPS } from '../world/maps';
import { GAME_MODES, QUEUES } from '../world/queues';
import { LEGACY_RANKS, RANKS } from '../world/ranks';
import { translateText } from '../world/text';
import {
  createIdentityFields,
  createNullablePictureField,
  createPictureFields,
  type TableContext,
} from './fields';

const toRgbaHex = (color: string) => `${color.slice(1).toLowerCase()}ff`;

const createAgentRow = (agent: Agent, context: TableContext) => ({
  ...createIdentityFields(agent, context),
  description: context.translate(agent.description),
  developerName: translateText(agent.name),
  ...createPictureFields(
    `agents/${agent.id}`,
    'displayIcon',
    'displayIconSmall',
    'bustPortrait',
    'fullPortrait',
    'fullPortraitV2',
    'killfeedPortrait',
  ),
  background: null,
  backgroundGradientColors: agent.artwork.palette
    .slice(1, 3)
    .concat('#0F1923', '#0F1923')
    .map(toRgbaHex),
  isPlayableCharacter: true,
  isBaseContent: agent.isStarter,
  role: {
    ...createIdentityFields(agent.role, context),
    description: context.translate(agent.role.description),
    ...createPictureFields(`agents/roles/${agent.role.id}`, 'displayIcon'),
  },
  abilities: agent.abilities.map(({ slot, name, description }) => ({
    slot,
    displayName: context.translate(name),
    description: context.translate(description),
    ...createNullablePictureField(
      `agents/${agent.id}/abilities/${slot.toLowerCase()}`,
      'displayIcon',
      slot !== 'Passive',
    ),
  })),
});

export const createPlayableAgentsTable = (context: TableContext) =>
  AGENTS.map(agent => createAgentRow(agent, context));

/** Unfiltered, the real table has an unplayable duplicate of one agent. */
export const createAgentsTable = (context: TableContext) => [
  ...createPlayableAgentsTable(context),
  {
    ...createAgentRow(getCyclic(AGENTS, 7), context),
    uuid: createUuid('agent', 'duplicate'),
    isPlayableCharacter: false,
    role: null,
    bustPortrait: null,
    fullPortrait: null,
    fullPortraitV2: null,
  },
];

export const createMapsTable = (context: TableContext) =>
  MAPS.map(map => ({
    ...createIdentityFields(map, context),
    displayIcon: null,
    ...createPictureFields(
      `maps/${map.id}`,
      'listViewIcon',
      'listViewIconTall',
      'splash',
      'stylizedBackgroundImage',
      'premierBackgroundImage',
    ),
    mapUrl: map.url,
  }));

export const createGameModesTable = ({ translate }: TableContext) =>
  Object.entries(GAME_MODES).map(([mode, name]) => ({
    uuid: createUuid('mode', mode),
    displayName: translate(name),
    displayIcon: null,
    assetPath: `ShooterGame/Content/GameModes/${mode}/${mode}_PrimaryAsset`,
  }));

export const createQueuesTable = ({ translate }: TableContext) =>
  Object.entries({
    ...QUEUES,
    custom: {
      name: 'Custom Game|Game Kustom|Partida personalizada|Jogo Personalizado|カスタムゲーム|เกมกำหนดเอง',
    },
  }).map(([queueId, { name }]) => ({
    uuid: createUuid('queue', queueId),
    queueId,
    displayName: translate(name),
    description: null,
    dropdownText: translate(name),
    selectedText: translate(name).toUpperCase(),
    isBeta: false,
    displayIcon: null,
  }));

export const createCompetitiveTiersTable = ({ translate }: TableContext) =>
  [1, 2, 3, 4, 5].map(episodeNumber => {
    const isCurrent = episodeNumber === 5;
    const uuid = isCurrent
      ? CURRENT_RANK_TABLE_ID
      : createUuid('rankTable', episodeNumber);
    return {
      uuid,
      assetObjectName: `Episode${episodeNumber}_CompetitiveTierDataTable`,
      tiers: (isCurrent ? RANKS : LEGACY_RANKS).map(
        ({ name, divisionName, artwork }, tier) => {
          const isUsed = divisionName !== 'Unused';
          const resourcePath = `competitivetiers/${uuid}/${tier}`;
          return {
            tier,
            tierName: translate(name),
            division: `ECompetitiveDivision::${isUsed ? translateText(divisionName) : 'INVALID'}`,
            divisionName: translate(divisionName),
            color: toRgbaHex(artwork.palette[0]),
            backgroundColor: toRgbaHex(artwork.palette[1]),
            ...createNullablePictureField(resourcePath, 'smallIcon', isUsed),
            ...createNullablePictureField(resourcePath, 'largeIcon', isUsed),
          };
        },
      ),
    };
  });
