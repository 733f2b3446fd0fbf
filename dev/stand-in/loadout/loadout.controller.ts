import { Controller, Get, Inject, Put, UseGuards } from '@nestjs/common';
import { createGameError } from '../game/errors';
import { GameGuard } from '../game/game.guard';
import { PLAYER_DATA_HOST } from '../game/hosts';
import { Caller, JsonBody } from '../game/parameters';
import type { Account } from '../state/Account';
import { StandInState } from '../state/StandInState';
import { createRange } from '../utils/collections';
import type { Loadout } from './types';
import { findRefusalReason } from './validateLoadout';

@Controller({
  host: PLAYER_DATA_HOST,
  path: 'personalization/v3/players/:ownPuuid/playerloadout',
})
@UseGuards(GameGuard)
export class LoadoutController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Get()
  getLoadout(@Caller() account: Account) {
    return account.staleLoadoutReads.shift() ?? account.getInventory().loadout;
  }

  @Put()
  replaceLoadout(@Caller() account: Account, @JsonBody() loadout: Loadout) {
    const inventory = account.getInventory();
    const previousLoadout = inventory.loadout;
    // Working clients omit `Version` or send -1, so only an outdated one conflicts.
    const isStale =
      loadout.Version >= 0 && loadout.Version < previousLoadout.Version;
    const refusalReason = isStale
      ? `Version ${loadout.Version} is older than ${previousLoadout.Version}`
      : findRefusalReason(loadout, previousLoadout, inventory.entitlements);

    this.state.loadoutWrites.push({
      puuid: account.puuid,
      loadout,
      previousLoadout,
      refusalReason,
    });
    if (refusalReason) {
      throw isStale
        ? createGameError(409, 'VERSION_CONFLICT', refusalReason)
        : createGameError(400, 'INVALID_LOADOUT', refusalReason);
    }

    account.staleLoadoutReads = createRange(account.loadoutLagReadCount).map(
      () => previousLoadout,
    );
    inventory.loadout = {
      ...loadout,
      Subject: account.puuid,
      Version: previousLoadout.Version + 1,
    };
    return inventory.loadout;
  }
}
