export const rankDecoders = {};
