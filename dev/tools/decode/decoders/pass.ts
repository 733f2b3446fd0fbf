export const passDecoders = {};
