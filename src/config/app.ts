export { version as APP_VERSION } from '../../app.json';

export const APP_NAME = 'Buyphase';

/** The publisher fixes this wording, so it is not translated. */
export const PUBLISHER_NOTICE =
  'Buyphase was created under Riot Games\' "Legal Jibber Jabber" policy using assets owned by Riot Games. Riot Games does not endorse or sponsor this project.';
