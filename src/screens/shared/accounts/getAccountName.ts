import type { TFunction } from 'i18next';
import type { Account } from '../../../modules/accounts/types';

/** `gameName` is empty for an account that has never started the game. */
export const getAccountName = ({ gameName }: Account, t: TFunction) =>
  gameName || t('settings.accounts.unnamed');
