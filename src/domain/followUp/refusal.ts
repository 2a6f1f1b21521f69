export type Refusal =
  | { reason: 'ageOutOfRange'; ageYears: number; date: string; label: string }
  | { reason: 'individualLimit'; label: string }
  | { reason: 'totalLimit' }
  | { reason: 'individualNotFound' }
  | { reason: 'backupTooLarge' }
  | { reason: 'backupNotJson' }
  | { reason: 'notABackup' }
  | { reason: 'backupVersion' }
  | { reason: 'backupInvalid'; path: string };

/** A change that a rule forbids. It is thrown before any write, and the UI explains it. */
export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`The operation was refused with reason "${refusal.reason}".`);
  }
}
