export const lobbyDecoders = {};
