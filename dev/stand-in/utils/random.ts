import { createHash } from 'node:crypto';
import { getCyclic } from './collections';

type Seed = (string | number)[];

const hashSeed = (seed: Seed) =>
  createHash('md5').update(seed.join('/')).digest();

/** A lower-case UUID that depends only on `seed`. */
export const createUuid = (...seed: Seed) =>
  hashSeed(seed)
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Lehmer generator whose sequence depends only on `seed`. */
export const createRandom = (...seed: Seed) => {
  let state = (hashSeed(seed).readUInt32BE() % (MODULUS - 1)) + 1;

  const nextFraction = () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
  /** Both bounds are inclusive. */
  const nextInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(nextFraction() * (maximum - minimum + 1));

  return {
    nextInteger,
    nextBoolean: (probability = 0.5) => nextFraction() < probability,
    pickOne: <Element>(elements: readonly Element[]) =>
      getCyclic(elements, nextInteger(0, elements.length - 1)),
    /** Up to `count` distinct elements, in random order. */
    pickMany: <Element>(
      elements: readonly Element[],
      count = elements.length,
    ) =>
      elements
        .map(element => ({ element, order: nextFraction() }))
        .sort((first, second) => first.order - second.order)
        .slice(0, count)
        .map(({ element }) => element),
  };
};

export type Random = ReturnType<typeof createRandom>;
