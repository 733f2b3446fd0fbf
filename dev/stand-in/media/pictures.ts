import { getCyclic } from '../utils/collections';
import { createRandom } from '../utils/random';
import { CURRENT_RANK_TABLE_ID } from '../world/ids';
import { AGENT_SHAPES, CHARM_SHAPES } from '../world/palettes';
import { LEGACY_RANKS, RANKS } from '../world/ranks';
import { getArtwork } from './artworkIndex';
import { createDocument, drawBackground, drawShape } from './svg';

const GLYPH_PATHS = [
  'M32 4l7 21 21 7-21 7-7 21-7-21-21-7 21-7z',
  'M37 4L12 36h16l-3 24 27-34H35z',
  'M32 5l23 9v17q0 19-23 28Q9 50 9 31V14zM32 20l-10 12 10 12 10-12z',
  'M32 6a26 26 0 1 0 .1 0zM32 15a17 17 0 1 0 .1 0zM32 24a8 8 0 1 0 .1 0z',
  'M32 6l24 22v13L32 20 8 41V28zM32 30l17 16v13L32 44 15 59V46z',
  'M32 4q22 26 20 38a20 18 0 0 1-40 0Q10 30 32 4z',
];

/** White on transparent, like the real role, ability and currency icons. */
const drawGlyph = (seed: string) =>
  createDocument(
    128,
    128,
    '0 0 64 64',
    `<path d="${createRandom(seed).pickOne(GLYPH_PATHS)}" fill="#FFFFFF" fill-rule="evenodd"/>`,
  );

const drawWeapon = (id: string, field: string) => {
  const artwork = getArtwork(id, ['rifle']);
  return field === 'swatch'
    ? createDocument(128, 128, '0 0 128 128', drawBackground(artwork.palette))
    : createDocument(768, 288, '0 0 480 180', drawShape(artwork));
};

const drawSpray = (id: string) => {
  const artwork = getArtwork(id, CHARM_SHAPES);
  const [highlight, , shade] = artwork.palette;
  // The clip path removes the charm's chain.
  return createDocument(
    256,
    256,
    '-10 24 140 140',
    `
    <circle cx="60" cy="94" r="65" fill="${shade}" stroke="${highlight}" stroke-width="5"/>
    <clipPath id="body"><rect y="46" width="120" height="104"/></clipPath>
    <g clip-path="url(#body)">${drawShape(artwork)}</g>`,
  );
};

const drawCard = (id: string, field: string) => {
  const { palette } = getArtwork(id, ['player-card']);
  if (field === 'wideart') {
    return createDocument(
      904,
      256,
      '0 0 720 250',
      drawShape({ shape: 'player-card-wide', palette }),
    );
  }
  if (field === 'largeart') {
    return createDocument(
      268,
      640,
      '0 0 240 400',
      drawShape({ shape: 'player-card', palette }),
    );
  }
  return createDocument(
    192,
    192,
    '0 90 240 240',
    drawShape({ shape: 'player-card', palette }),
  );
};

const drawAgent = (id: string, field: string) => {
  const content = drawShape(getArtwork(id, AGENT_SHAPES));
  return field.startsWith('displayicon')
    ? createDocument(192, 192, '32 16 176 176', content)
    : createDocument(768, 698, '-12 0 264 240', content);
};

const MAP_SIZES: Record<string, [width: number, height: number]> = {
  listviewicon: [456, 100],
  listviewicontall: [240, 540],
};

const drawMap = (id: string, field: string) => {
  const [width, height] = MAP_SIZES[field] ?? [960, 540];
  return createDocument(
    width,
    height,
    '0 0 720 320',
    drawShape(getArtwork(id, ['map-banner'])),
  );
};

const drawBundle = (id: string, field: string) => {
  const artwork = getArtwork(id, ['rifle']);
  const drawContent = (left: number, top: number) => `
    ${drawBackground(artwork.palette)}
    <g transform="translate(${left} ${top})">
      <circle cx="250" cy="100" r="240" fill="#0D0A16" opacity="0.2"/>
      <circle cx="250" cy="100" r="170" fill="#0D0A16" opacity="0.25"/>
      <g transform="rotate(-14)">${drawShape(artwork)}</g>
      <g transform="translate(110 150) rotate(-14) scale(0.75)">${drawShape({ ...artwork, shape: 'knife' })}</g>
    </g>`;
  return field === 'verticalpromoimage'
    ? createDocument(560, 760, '0 0 560 760', drawContent(25, 260))
    : createDocument(1024, 500, '0 0 860 420', drawContent(310, 110));
};

const drawRank = (tableId: string, tier: number) => {
  const { artwork } = getCyclic(
    tableId === CURRENT_RANK_TABLE_ID ? RANKS : LEGACY_RANKS,
    tier,
  );
  return createDocument(256, 256, '0 0 120 120', drawShape(artwork));
};

/** The SVG for a media path such as `['maps', id, 'splash.png']`, or null for an unknown directory. */
export const drawPicture = (segments: string[]) => {
  const [directory, id = '', tier] = segments;
  const field = getCyclic(segments, -1).replace(/\.\w+$/, '');

  switch (directory) {
    case 'weapons':
    case 'weaponskins':
    case 'weaponskinlevels':
    case 'weaponskinchromas':
      return drawWeapon(id, field);
    case 'buddies':
    case 'buddylevels':
      return createDocument(
        256,
        256,
        '-15 0 150 150',
        drawShape(getArtwork(id, CHARM_SHAPES)),
      );
    case 'sprays':
    case 'spraylevels':
    case 'flex':
    case 'leagues':
      return drawSpray(id);
    case 'teams':
      // Many real logos are white on transparent, so one in each league is.
      return field.endsWith('1') ? drawGlyph(id) : drawSpray(id);
    case 'playercards':
      return drawCard(id, field);
    case 'agents':
      // Role and ability icons are nested deeper than portraits.
      return segments.length > 3
        ? drawGlyph(segments.join())
        : drawAgent(id, field);
    case 'maps':
      return drawMap(id, field);
    case 'bundles':
      return drawBundle(id, field);
    case 'competitivetiers':
      return drawRank(id, Number(tier));
    case 'currencies':
    case 'contenttiers':
    case 'contracts':
    case 'gamemodes':
      return drawGlyph(id);
    default:
      return null;
  }
};
