export interface Mission {
  id: string;
  /** Null, like `target` and `xp`, while the catalogue lacks the mission. */
  title: string | null;
  progress: number;
  target: number | null;
  xp: number | null;
  isComplete: boolean;
  expiresAt: number | null;
}

export interface WeeklyMissions {
  /** Unfinished missions first. */
  missions: Mission[];
  refillsAt: number | null;
}
