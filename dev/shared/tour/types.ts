import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { TabName } from '../../../src/navigation/types';

export type Locate = (page: Page, t: TFunction) => Locator;

export type Step = (page: Page, t: TFunction) => Promise<void>;

export interface TourRow {
  /** A screen has its route's name; a sheet's name ends in `Sheet`. */
  name: string;
  /** Go from the tab's root to the screen. The last one is the press that opens it. */
  steps: Step[];
  /** Matches loaded content only, never a skeleton or a page's title. */
  getContent: Locate;
}

export interface TourScreen extends TourRow {
  tab: TabName;
  /** Runs `steps`, without waiting for the content. */
  open: Step;
}
