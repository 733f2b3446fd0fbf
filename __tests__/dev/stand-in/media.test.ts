import axios from 'axios';
import { toStandInUrl } from '../../../dev/stand-in/client/urls';
import {
  CATALOGUE_URL,
  setUpStandInSession,
} from '../../support/standInSession';

const session = setUpStandInSession();

it.each([
  'weapons',
  'buddies',
  'playercards',
  'sprays',
  'flex',
  'agents',
  'bundles',
  'maps',
  'competitivetiers',
  'currencies',
  'contenttiers',
])('serves each kind of media in the %s table', async tableName => {
  const urls = JSON.stringify(
    await session.getBody(`${CATALOGUE_URL}/${tableName}`),
  ).match(/https:[^"]+/g);
  const urlsByKind = new Map(
    urls.map(url => [url.replace(/[\da-f-]{36}|\d/g, ''), url]),
  );
  for (const url of urlsByKind.values()) {
    const { headers } = await axios.get(toStandInUrl(session.standInUrl, url), {
      proxy: false,
    });
    expect(headers['content-type']).toBe(
      url.endsWith('.mp4') ? 'video/mp4' : 'image/png',
    );
  }
});
