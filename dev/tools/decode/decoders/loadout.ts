export const loadoutDecoders = {};
