import { z } from 'zod';
import { ITEM_TYPE_IDS } from '../../config/itemTypes';
import {
  createListSchema,
  idSchema,
  optionalIdSchema,
} from '../../services/api/schema';
import type { Inventory } from './types';

const groupSchema = z.object({
  ItemTypeID: idSchema,
  Entitlements: createListSchema(
    z.object({ ItemID: idSchema, InstanceID: optionalIdSchema }),
  ),
});

export const entitlementsSchema = z
  .object({ EntitlementsByTypes: createListSchema(groupSchema) })
  .transform(({ EntitlementsByTypes: groups }): Inventory => {
    const getRows = (typeId: string) =>
      groups.find(group => group.ItemTypeID === typeId)?.Entitlements ?? [];
    const getIds = (typeId: string) => [
      ...new Set(getRows(typeId).map(row => row.ItemID)),
    ];

    return {
      skinLevelIds: getIds(ITEM_TYPE_IDS.skin),
      variantIds: getIds(ITEM_TYPE_IDS.variant),
      charms: getRows(ITEM_TYPE_IDS.charm).flatMap(row =>
        row.InstanceID
          ? [{ levelId: row.ItemID, instanceId: row.InstanceID }]
          : [],
      ),
      cardIds: getIds(ITEM_TYPE_IDS.card),
      titleIds: getIds(ITEM_TYPE_IDS.title),
      sprayIds: getIds(ITEM_TYPE_IDS.spray),
      flexItemIds: getIds(ITEM_TYPE_IDS.flex),
      agentIds: getIds(ITEM_TYPE_IDS.agent),
      passIds: getIds(ITEM_TYPE_IDS.pass),
    };
  });
