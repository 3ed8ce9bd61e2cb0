/**
 * Asks the watcher to look at the rides that `condition` picks, at `checkAt` or sooner. Hold their
 * trips' locks, or a check that is running could overwrite the request.
 */
export const requestChecks = ({ db, now }, condition, checkAt = now()) =>
  db
    .updateTable('rides')
    .set({ checkAt })
    .where(condition)
    .where((eb) => eb.or([eb('checkAt', 'is', null), eb('checkAt', '>', checkAt)]))
    .execute();
