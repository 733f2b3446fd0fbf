export type BackupProblem =
  /** The system could not read the picked file. */
  | 'unreadable'
  | 'tooLarge'
  | 'wrongEncoding'
  | 'notBackup'
  /** A backup that was truncated, or broken by an edit. */
  | 'invalidJson'
  | 'newerVersion'
  | 'invalidValue'
  /** Merging it would exceed the size limit of a stored record. */
  | 'recordTooLarge'
  | 'shareFailed';

/** Thrown only before the first write, so it implies that nothing has changed. */
export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly problem: BackupProblem;
  /** The path in the file, or the record key, that has the problem. */
  readonly location: string;

  constructor(problem: BackupProblem, location = '') {
    super(`Backup problem "${problem}" at "${location}"`);
    this.problem = problem;
    this.location = location;
  }
}
