import {
  Controller,
  Get,
  Header,
  HttpException,
  Inject,
  Param,
  Query,
} from '@nestjs/common';
import { StandInState } from '../state/StandInState';
import { getOrCreate } from '../utils/collections';
import { createUuid } from '../utils/random';
import { getDayStart, toIsoDate } from '../utils/time';
import { LANGUAGE_INDEXES, translateText } from '../world/text';
import type { TableContext } from './fields';
import * as gameTables from './gameTables';
import * as itemTables from './itemTables';
import * as seasonTables from './seasonTables';
import { createWeaponsTable } from './weaponsTable';

const TABLES: Record<string, (context: TableContext) => unknown[]> = {
  weapons: createWeaponsTable,
  buddies: itemTables.createBuddiesTable,
  playercards: itemTables.createCardsTable,
  playertitles: itemTables.createTitlesTable,
  sprays: itemTables.createSpraysTable,
  flex: itemTables.createFlexTable,
  bundles: itemTables.createBundlesTable,
  currencies: itemTables.createCurrenciesTable,
  contenttiers: itemTables.createContentTiersTable,
  agents: gameTables.createAgentsTable,
  maps: gameTables.createMapsTable,
  gamemodes: gameTables.createGameModesTable,
  'gamemodes/queues': gameTables.createQueuesTable,
  competitivetiers: gameTables.createCompetitiveTiersTable,
  seasons: seasonTables.createSeasonsTable,
  'seasons/competitive': seasonTables.createCompetitiveSeasonsTable,
  contracts: seasonTables.createContractsTable,
  missions: seasonTables.createMissionsTable,
  objectives: seasonTables.createObjectivesTable,
};

@Controller({ host: 'valorant-api.com', path: 'v1' })
export class CatalogueController {
  private readonly bodyCache = new Map<string, string>();

  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get('version')
  getVersion() {
    return {
      status: 200,
      data: {
        manifestId: createUuid('manifest', this.state.catalogueRevision)
          .replaceAll('-', '')
          .slice(0, 16)
          .toUpperCase(),
        branch: 'release-13.09',
        version: '13.09.00.5804228',
        buildVersion: String(this.state.clientBuildNumber),
        riotClientVersion: this.state.getClientVersion(),
        riotClientBuild: '111.0.0.3261.5663',
        buildDate: toIsoDate(getDayStart(-7)),
      },
    };
  }

  @Get('*segments')
  @Header('Content-Type', 'application/json')
  getTable(
    @Param('segments') segments: string[],
    @Query('language') language = 'en-US',
    @Query('isPlayableCharacter') isPlayableCharacter?: string,
  ) {
    const tableName = segments.join('/');
    const isFiltered = tableName === 'agents' && isPlayableCharacter === 'true';
    const createTable = isFiltered
      ? gameTables.createPlayableAgentsTable
      : TABLES[tableName];
    const languageIndex = LANGUAGE_INDEXES[language];
    if (!createTable || languageIndex === undefined) {
      throw new HttpException(
        {
          status: 404,
          error: `no table "${tableName}" in language "${language}"`,
        },
        404,
      );
    }

    const hasPatchDaySkin = this.state.catalogueRevision > 0;
    return getOrCreate(
      this.bodyCache,
      [tableName, isFiltered, languageIndex, hasPatchDaySkin].join(),
      () =>
        JSON.stringify({
          status: 200,
          data: createTable({
            hasPatchDaySkin,
            translate: text => translateText(text, languageIndex),
          }),
        }),
    );
  }
}
