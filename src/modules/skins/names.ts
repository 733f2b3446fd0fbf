const TRAILING_PARENTHESES_PATTERN = /[(（]([^()（）]+)[)）]$/;

/** `Comet` for `Comet Odin`. Some languages put the weapon's name first. */
export const removeWeaponName = (skinName: string, weaponName: string) => {
  if (skinName.endsWith(` ${weaponName}`)) {
    return skinName.slice(0, -weaponName.length - 1);
  }
  return skinName.startsWith(`${weaponName} `)
    ? skinName.slice(weaponName.length + 1)
    : skinName;
};

/** `Variant 1 Red` for `Comet Odin (Variant 1 Red)`. */
export const getVariantLabel = (variantName: string) =>
  TRAILING_PARENTHESES_PATTERN.exec(variantName)?.[1]?.trim() ?? variantName;
