// Hermes has this global, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export const countUtf8Bytes = (text: string) =>
  new TextEncoder().encode(text).length;
