import type { Act } from './types';

const isRunningAt = ({ startsAt, endsAt }: Act, time: number) =>
  startsAt !== null && endsAt !== null && startsAt <= time && time < endsAt;

/** The act flagged as active, unless it has ended since `fetchedAt`; the dates decide then. */
export const findCurrentAct = (
  acts: readonly Act[],
  { fetchedAt, now }: { fetchedAt: number; now: number },
) => {
  const activeAct = acts.find(act => act.isActive);
  const endsAt = activeAct?.endsAt ?? Infinity;

  return fetchedAt < endsAt && endsAt <= now
    ? acts.find(act => isRunningAt(act, now))
    : activeAct;
};
