export const shopDecoders = {};
