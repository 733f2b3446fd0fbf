import type { z } from 'zod';
import type { descriptionSchema, shopSchema } from '../../store/shop.store';

export type Shop = z.infer<typeof shopSchema>;
export type Description = z.infer<typeof descriptionSchema>;

/** What is on sale, without the player's progress through it. */
export type ShopContent = Pick<
  Shop,
  | 'snapshot'
  | 'bundles'
  | 'accessories'
  | 'nightMarket'
  | 'isPartial'
  | 'updatedAt'
>;

export type Snapshot = Shop['snapshot'];
export type Offer = Snapshot['offers'][number];
export type Bundle = Shop['bundles'][number];
export type BundleItem = Bundle['items'][number];
export type Accessories = NonNullable<Shop['accessories']>;
export type ShopItem = Accessories['items'][number];
export type NightMarket = NonNullable<Shop['nightMarket']>;
export type NightMarketOffer = NightMarket['offers'][number];

/** A section whose offers start face down. */
export type OfferSection = keyof Shop['revealedIds'];

/** One skin on sale in one section. */
export interface SkinListing {
  /** Constant while the skin stays on sale there, and different in the next rotation. */
  key: string;
  section: OfferSection | 'bundle';
  skinId: string;
  /** Null while the offer is face down. */
  visibleName: string | null;
}
