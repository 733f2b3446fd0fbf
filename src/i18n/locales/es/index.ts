import alerts from './alerts.json';
import backup from './backup.json';
import collection from './collection.json';
import common from './common.json';
import compete from './compete.json';
import history from './history.json';
import loadout from './loadout.json';
import lobby from './lobby.json';
import matches from './matches.json';
import pass from './pass.json';
import rank from './rank.json';
import settings from './settings.json';
import shop from './shop.json';
import signIn from './signIn.json';
import skins from './skins.json';

export const es = {
  alerts,
  backup,
  collection,
  common,
  compete,
  history,
  loadout,
  lobby,
  matches,
  pass,
  rank,
  settings,
  shop,
  signIn,
  skins,
};
