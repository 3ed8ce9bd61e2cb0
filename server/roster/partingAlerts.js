/**
 * A guardian sees no alert about a child who is not theirs, so the one that says that a child's
 * rides have ended is stored as about no child. Its facts keep the id, for the child's removal.
 */
export const asParting = (event) => ({
  ...event,
  childId: null,
  facts: { ...event.facts, formerChildId: event.childId },
});

/** No foreign key takes these alerts and their frames with the child. */
export const erasePartingAlerts = async ({ db }, childId) => {
  const mention = `%"formerChildId":"${childId}"%`;
  const erased = await db
    .deleteFrom('alerts')
    .where('childId', 'is', null)
    .where('facts', 'like', mention)
    .returning(['id', 'parentId'])
    .execute();
  for (const { id, parentId } of erased) {
    await db
      .deleteFrom('texts')
      .where('parentId', '=', parentId)
      .where('alertId', '=', id)
      .execute();
    await db
      .updateTable('feed')
      .set({ kind: 'refresh', data: '{}' })
      .where('parentId', '=', parentId)
      .where('data', 'like', mention)
      .execute();
  }
};
