import { registerShape } from '../media/artworkIndex';
import { readCapture } from './captures';

type Row = { uuid: string };
type CapturedWeapon = Row & {
  category: string;
  skins: (Row & { levels: Row[]; chromas: Row[] })[];
};

const SHAPES_BY_CATEGORY: Record<string, string> = {
  Sidearm: 'pistol',
  SMG: 'smg',
  Shotgun: 'shotgun',
  Sniper: 'sniper',
  Melee: 'knife',
};

/** Gives each captured skin a picture of its own class of weapon. */
export const registerCapturedShapes = () => {
  for (const weapon of readCapture<{ data: CapturedWeapon[] }>(
    'catalogue/weapons',
  ).data) {
    const shape =
      SHAPES_BY_CATEGORY[
        weapon.category.replace('EEquippableCategory::', '')
      ] ?? 'rifle';
    registerShape(weapon.uuid, shape);
    for (const skin of weapon.skins) {
      const [baseChromas, variants] = [
        skin.chromas.slice(0, 1),
        skin.chromas.slice(1),
      ];
      [skin, ...skin.levels, ...baseChromas].forEach(({ uuid }) =>
        registerShape(uuid, shape, skin.uuid),
      );
      variants.forEach(({ uuid }) => registerShape(uuid, shape));
    }
  }
};
