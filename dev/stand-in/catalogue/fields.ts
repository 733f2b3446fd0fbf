import type { Text } from '../world/text';

export type TableContext = {
  translate: (text: Text) => string;
  hasPatchDaySkin: boolean;
};

/** One URL field per name, as `{ displayIcon: '.../displayicon.png' }`. */
export const createPictureFields = (
  resourcePath: string,
  ...fieldNames: string[]
) =>
  Object.fromEntries(
    fieldNames.map(name => [
      name,
      `https://media.valorant-api.com/${resourcePath}/${name.toLowerCase()}.png`,
    ]),
  );

export const createNullablePictureField = (
  resourcePath: string,
  fieldName: string,
  isPresent: boolean,
) =>
  isPresent
    ? createPictureFields(resourcePath, fieldName)
    : { [fieldName]: null };

/** The `uuid` and `displayName` of a row. One name in 256 has a stray space, as in the real catalogue. */
export const createIdentityFields = (
  { id, name }: { id: string; name: Text },
  { translate }: TableContext,
) => ({
  uuid: id,
  displayName: translate(name) + (id.startsWith('00') ? ' ' : ''),
});
