import { createUuid } from '../utils/random';
import { DEFAULT_CARD, getAccessories } from '../world/accessories';
import { BLANK_TITLE_ID, CURRENCY_IDS } from '../world/ids';
import { RARITIES } from '../world/rarities';
import { formatText, translateText } from '../world/text';
import { getBundleId, THEMES } from '../world/themes';
import {
  createIdentityFields,
  createNullablePictureField,
  createPictureFields,
  type TableContext,
} from './fields';

export const createBuddiesTable = (context: TableContext) =>
  getAccessories().charm.map((charm, index) => ({
    ...createIdentityFields(charm, context),
    isHiddenIfNotOwned: false,
    themeUuid: null,
    ...createPictureFields(`buddies/${charm.id}`, 'displayIcon'),
    levels: [
      {
        uuid: charm.grantId,
        charmLevel: 1,
        displayName: `GunBuddy_${index}_Lv1`,
        ...createPictureFields(`buddylevels/${charm.grantId}`, 'displayIcon'),
      },
    ],
  }));

export const createCardsTable = (context: TableContext) =>
  [...getAccessories().card, DEFAULT_CARD].map(card => ({
    ...createIdentityFields(card, context),
    isHiddenIfNotOwned: false,
    themeUuid: null,
    ...createPictureFields(
      `playercards/${card.id}`,
      'displayIcon',
      'smallArt',
      'wideArt',
      'largeArt',
    ),
  }));

export const createTitlesTable = (context: TableContext) => [
  ...getAccessories().title.map(title => ({
    ...createIdentityFields(title, context),
    titleText: context.translate(title.phrase),
  })),
  { uuid: BLANK_TITLE_ID, displayName: null, titleText: null },
];

export const createSpraysTable = (context: TableContext) =>
  getAccessories().spray.map((spray, index) => ({
    ...createIdentityFields(spray, context),
    isNullSpray: false,
    ...createPictureFields(`sprays/${spray.id}`, 'displayIcon', 'fullIcon'),
    ...createNullablePictureField(
      `sprays/${spray.id}`,
      'fullTransparentIcon',
      index % 60 !== 59,
    ),
    animationPng: null,
    animationGif: null,
    levels: [
      {
        uuid: createUuid(spray.id, 'level'),
        sprayLevel: 1,
        displayName: context.translate(spray.name),
      },
    ],
  }));

export const createFlexTable = (context: TableContext) =>
  getAccessories().flex.map(flex => ({
    ...createIdentityFields(flex, context),
    displayNameAllCaps: context.translate(flex.name).toUpperCase(),
    ...createPictureFields(`flex/${flex.id}`, 'displayIcon'),
  }));

export const createBundlesTable = ({ translate }: TableContext) =>
  THEMES.map((theme, index) => {
    const uuid = getBundleId(theme);
    return {
      uuid,
      displayName: translate(theme.name),
      displayNameSubText: null,
      description: translate(theme.name),
      ...createPictureFields(`bundles/${uuid}`, 'displayIcon', 'displayIcon2'),
      logoIcon: null,
      ...createNullablePictureField(
        `bundles/${uuid}`,
        'verticalPromoImage',
        index % 40 !== 39,
      ),
    };
  });

export const createCurrenciesTable = (context: TableContext) =>
  [
    {
      id: CURRENCY_IDS.valorantPoints,
      name: 'VALORANT POINTS|POIN VALORANT|PUNTOS VALORANT|PONTOS VALORANT|ヴァロラントポイント|แต้ม VALORANT',
    },
    {
      id: CURRENCY_IDS.kingdomCredits,
      name: 'Kingdom Credits|Kredit Kingdom|Créditos de Kingdom|Créditos Kingdom|キングダムクレジット|เครดิตคิงดอม',
    },
    {
      id: CURRENCY_IDS.agentTokens,
      name: 'Free Agents|Agen Gratis|Agentes gratis|Agentes Grátis|無料エージェント|เอเจนท์ฟรี',
    },
    {
      id: CURRENCY_IDS.radianite,
      name: 'RADIANITE Points|Poin RADIANITE|Puntos de radianita|Pontos de Radianita|レディアナイトポイント|แต้มเรเดียไนต์',
    },
  ].map(currency => ({
    ...createIdentityFields(currency, context),
    displayNameSingular: context.translate(currency.name),
    ...createPictureFields(
      `currencies/${currency.id}`,
      'displayIcon',
      'largeIcon',
      'rewardPreviewIcon',
    ),
  }));

export const createContentTiersTable = ({ translate }: TableContext) =>
  Object.values(RARITIES)
    .map(({ id, name, color }, rank) => ({
      uuid: id,
      displayName: translate(
        formatText(
          '{0} Edition|Edisi {0}|Edición {0}|Edição {0}|{0}エディション|รุ่น{0}',
          name,
        ),
      ),
      devName: translateText(name),
      rank,
      highlightColor: `${color}33`,
      ...createPictureFields(`contenttiers/${id}`, 'displayIcon'),
    }))
    .sort((first, second) => first.devName.localeCompare(second.devName));
