import { belongsTo, createTable, integer } from './tables.js';

export const addReadMarks = async (db) => {
  await createTable(
    db,
    'alertReadMarks',
    {
      childId: belongsTo('children'),
      parentId: belongsTo('parents'),
      through: integer,
      readAt: integer,
    },
    { primary: ['childId', 'parentId', 'through'], indexes: [['parentId']] }
  );
  // Holds all that finding unread alerts needs: the rows themselves lie on a page each.
  await db.schema
    .createIndex('alerts_unread')
    .on('alerts')
    .columns(['childId', 'parentId', 'readAt', 'number'])
    .execute();
  await db.schema.dropIndex('alerts_childId').execute();
};
