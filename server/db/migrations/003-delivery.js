import {
  belongsTo,
  createTable,
  flag,
  id,
  integer,
  integerFrom,
  mayBelongTo,
  mayMention,
  optionalInteger,
  optionalText,
  text,
} from './tables.js';

export const createDelivery = async (db) => {
  await createTable(
    db,
    'alerts',
    {
      id,
      parentId: belongsTo('parents'),
      number: integer,
      childId: mayBelongTo('children'),
      rideId: mayMention('rides'),
      rideEventId: optionalText,
      type: text,
      at: integer,
      createdAt: integer,
      readAt: optionalInteger,
      voided: flag,
      facts: text,
    },
    {
      unique: [
        ['parentId', 'number'],
        ['rideId', 'rideEventId', 'parentId'],
      ],
      indexes: [['childId']],
    }
  );
  await createTable(
    db,
    'alertPreferences',
    { parentId: belongsTo('parents'), type: text, enabled: flag },
    { primary: ['parentId', 'type'] }
  );
  await createTable(
    db,
    'messages',
    {
      id: text,
      parentId: belongsTo('parents'),
      providerId: belongsTo('providers'),
      externalId: optionalText,
      number: integer,
      sender: text,
      rideId: mayMention('rides'),
      urgent: flag,
      sentAt: integer,
      readAt: optionalInteger,
      body: text,
    },
    {
      primary: ['parentId', 'id'],
      unique: [
        ['parentId', 'number'],
        ['providerId', 'externalId'],
      ],
      indexes: [['providerId', 'sender', 'readAt']],
      sparse: [['rideId']],
    }
  );
  await createTable(
    db,
    'feed',
    {
      parentId: belongsTo('parents'),
      seq: integer,
      kind: text,
      childId: optionalText,
      createdAt: integer,
      data: text,
    },
    { primary: ['parentId', 'seq'], indexes: [['createdAt']] }
  );
  await createTable(
    db,
    'inboxCounters',
    { providerId: belongsTo('providers'), seq: integerFrom(0) },
    { primary: ['providerId'] }
  );
  await createTable(
    db,
    'inboxItems',
    {
      providerId: belongsTo('providers'),
      seq: integer,
      kind: text,
      parentId: mayBelongTo('parents'),
      childId: mayBelongTo('children'),
      createdAt: integer,
      data: text,
    },
    {
      primary: ['providerId', 'seq'],
      indexes: [['createdAt']],
      sparse: [['parentId'], ['childId']],
    }
  );
  await createTable(
    db,
    'texts',
    {
      id,
      parentId: belongsTo('parents'),
      childId: mayBelongTo('children'),
      alertId: optionalText,
      sendAt: integer,
      expiresAt: integer,
      attempts: integerFrom(0),
      refused: flag,
      body: text,
    },
    { indexes: [['parentId', 'id'], ['sendAt']] }
  );
};
