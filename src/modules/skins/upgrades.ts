const UPGRADE_KINDS = [
  'Animation',
  'AttackerDefenderSwap',
  'Finisher',
  'FishAnimation',
  'HeartbeatAndMapSensor',
  'InspectAndKill',
  'KillBanner',
  'KillCounter',
  'KillEffect',
  'Randomizer',
  'SongShuffle',
  'SoundEffects',
  'TopFrag',
  'Transformation',
  'VFX',
  'Voiceover',
] as const;

/** What a level adds to its skin. The catalogue leaves `upgrade` untranslated, and adds values over time. */
export const getUpgradeKind = (
  upgrade: string | null | undefined,
  levelIndex: number,
) =>
  UPGRADE_KINDS.find(kind => kind === upgrade) ??
  (levelIndex === 0 ? 'Base' : 'Other');
