/** Every account has these two, whether or not its inventory lists them. */
export const DEFAULT_CARD_ID = '9fb348bc-41a0-91ad-8a3e-818035c4e561';
export const BLANK_TITLE_ID = 'd13e579c-435e-44d4-cec2-6eae5a3c5ed4';
