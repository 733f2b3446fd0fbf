import fc from 'fast-check';

fc.configureGlobal({ seed: Number(process.env.BUYPHASE_SEED ?? 20270108) });
