import type { Page } from '@playwright/test';

/** The daily offers that are still face down. English only. */
export const getFaceDownCards = (page: Page) =>
  page.getByRole('button', { name: /^Reveal offer/ });

/** A face-up card, found by its skin's name and price. English only. */
export const getOfferCard = (
  page: Page,
  { name, cost }: { name: string; cost: number },
) =>
  page.getByRole('button', {
    name: `${name} ${cost.toLocaleString('en-GB')} VALORANT Points`,
  });
