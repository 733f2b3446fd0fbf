export const matchDecoders = {};
