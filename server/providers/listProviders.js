export const listProviders = (db) =>
  db.selectFrom('providers').select(['id', 'name', 'timezone']).orderBy('name').execute();
