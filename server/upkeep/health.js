export const checkHealth = async ({ db }) => {
  await db.selectFrom('installation').select('version').execute();
  return { status: 'ok' };
};
