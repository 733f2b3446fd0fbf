import type { Page } from '@playwright/test';
import type { ParseKeys, TFunction } from 'i18next';
import type { Locate, Step } from './types';

type Role = Parameters<Page['getByRole']>[0];

/** Matches the translation of `key` with any value in each placeholder. */
const createPattern = (t: TFunction, key: ParseKeys) =>
  new RegExp(
    t(key)
      .split(/\{\{.+?\}\}/)
      .map(phrase => phrase.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&'))
      .join('.+'),
  );

export const locateRole =
  (role: Role, key: ParseKeys): Locate =>
  (page, t) =>
    page.getByRole(role, { name: createPattern(t, key) }).first();

export const locateText =
  (key: ParseKeys): Locate =>
  (page, t) =>
    page.getByText(createPattern(t, key)).filter({ visible: true }).first();

export const locateInSheet =
  (role: Role): Locate =>
  page =>
    page.getByRole('dialog').last().getByRole(role).first();

export const pressElement =
  (locate: Locate): Step =>
  (page, t) =>
    locate(page, t).click();

/** Presses the first button whose name contains the translation of `key`. */
export const pressButton = (key: ParseKeys) =>
  pressElement(locateRole('button', key));

/** Presses the topmost button whose whole name is the translation of `key`. */
export const pressExactButton = (key: ParseKeys) =>
  pressElement((page, t) =>
    page.getByRole('button', { name: t(key), exact: true }).last(),
  );
