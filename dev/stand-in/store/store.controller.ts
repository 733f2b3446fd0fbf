import {
  Controller,
  Get,
  HttpCode,
  Inject,
  Param,
  Post,
  UseGuards,
} from '@nestjs/common';
import { GameGuard } from '../game/game.guard';
import { PLAYER_DATA_HOST } from '../game/hosts';
import { Caller, JsonBody } from '../game/parameters';
import type { Account } from '../state/Account';
import { StandInState } from '../state/StandInState';
import { createUuid } from '../utils/random';
import { CURRENCY_IDS, ITEM_TYPE_IDS } from '../world/ids';
import { getPassId } from '../world/passes';
import { getActAt } from '../world/seasons';
import { createStorefront } from './storefront';

/** A row's `TypeID` is not its item type. */
const ENTITLEMENT_TYPE_ID = createUuid('entitlementType');

@Controller({ host: PLAYER_DATA_HOST, path: 'store' })
@UseGuards(GameGuard)
export class StoreController {
  constructor(@Inject(StandInState) private readonly state: StandInState) {}

  @Post('v3/storefront/:ownPuuid')
  @HttpCode(200)
  getStorefront(@Caller() account: Account, @JsonBody() _body: object) {
    return createStorefront(this.state, account);
  }

  @Get('v1/wallet/:ownPuuid')
  getWallet(@Caller() account: Account) {
    const { valorantPoints, radianite, kingdomCredits, agentTokens } =
      CURRENCY_IDS;
    return {
      Balances:
        account.config.itemCount === 0
          ? { [valorantPoints]: 0 }
          : {
              [valorantPoints]: 2350,
              [radianite]: 85,
              [kingdomCredits]: 6420,
              [agentTokens]: 0,
            },
      CurrencyLimits: {},
    };
  }

  @Get('v1/entitlements/:ownPuuid')
  getAllEntitlements(@Caller() account: Account) {
    return {
      EntitlementsByTypes: Object.values(ITEM_TYPE_IDS)
        .map(itemTypeId => this.getEntitlements(account, itemTypeId))
        .filter(group => group.Entitlements.length > 0),
    };
  }

  @Get('v1/entitlements/:ownPuuid/:itemTypeId')
  getEntitlements(
    @Caller() account: Account,
    @Param('itemTypeId') itemTypeId: string,
  ) {
    const rows: { itemId: string; instanceId?: string }[] =
      itemTypeId === ITEM_TYPE_IDS.contract && account.config.itemCount > 0
        ? [{ itemId: getPassId(getActAt(this.state.getTime()).id) }]
        : account
            .getInventory()
            .entitlements.filter(row => row.itemTypeId === itemTypeId);
    return {
      ItemTypeID: itemTypeId,
      Entitlements: rows.map(row => ({
        TypeID: ENTITLEMENT_TYPE_ID,
        ItemID: row.itemId,
        InstanceID: row.instanceId,
      })),
    };
  }
}
