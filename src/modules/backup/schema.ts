import { z } from 'zod';
import { mediaUrlSchema } from '../../services/api/schema';
import { archiveEntrySchema, matchSchema } from '../../store/matchRecords';
import { timestampSchema } from '../../store/monthBuckets';
import { presetsSchema } from '../../store/presets.store';
import { snapshotSchema } from '../../store/shop.store';
import { wishlistSchema } from '../../store/wishlist.store';
import { MAX_ACCOUNT_COUNT } from '../accounts/slots';
import { hasValidNameLength, normalizeName } from '../presets/presetName';

export const BACKUP_FORMAT = 'buyphase-backup';
export const BACKUP_VERSION = 1;

export const OFFER_SECTIONS = ['daily', 'nightMarket'] as const;

/** Bounds the lists and the text that a screen renders whole. */
const MAX_RENDERED_LENGTH = 100;

/** These ids become part of a record key or a property name, so any other text is refused. */
const keySchema = z.guid().toLowerCase();

/** The game was released in 2020, so an earlier time is in another unit. */
const serverTimeSchema = timestampSchema.min(Date.UTC(2020, 0));

const offerSchema = snapshotSchema.shape.offers.element.extend({
  skinLevelId: keySchema,
  imageUrl: mediaUrlSchema,
});

/** Narrows the schemas of the stored records, which trust the app's own writes. */
const accountBackupSchema = z.object({
  id: keySchema,
  gameName: z.string().max(MAX_RENDERED_LENGTH),
  tag: z.string().max(MAX_RENDERED_LENGTH),
  wishlist: z.array(
    wishlistSchema.element.extend({
      skinId: keySchema,
      addedAt: timestampSchema,
    }),
  ),
  presets: z.array(
    presetsSchema.element.extend({
      name: z.string().overwrite(normalizeName).refine(hasValidNameLength),
      createdAt: timestampSchema,
    }),
  ),
  /** The face-up offers of the rotations that were current at the export. */
  reveals: z
    .array(
      z.object({
        section: z.enum(OFFER_SECTIONS),
        endsAt: timestampSchema,
        skinLevelIds: z.array(keySchema),
      }),
    )
    .max(OFFER_SECTIONS.length),
  prices: z.record(keySchema, z.number()),
  snapshots: z.array(
    snapshotSchema.extend({
      id: serverTimeSchema,
      fetchedAt: serverTimeSchema,
      nextResetAt: serverTimeSchema,
      offers: z.array(offerSchema).max(MAX_RENDERED_LENGTH),
    }),
  ),
  matches: z.array(
    archiveEntrySchema.extend({
      match: matchSchema.extend({
        id: keySchema,
        players: matchSchema.shape.players.max(MAX_RENDERED_LENGTH),
      }),
    }),
  ),
});

export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  accounts: z
    .array(accountBackupSchema)
    .min(1)
    .max(MAX_ACCOUNT_COUNT)
    .refine(
      accounts =>
        new Set(accounts.map(({ id }) => id)).size === accounts.length,
    ),
});
