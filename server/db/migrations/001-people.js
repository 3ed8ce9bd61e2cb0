import {
  belongsTo,
  createTable,
  flag,
  id,
  integer,
  integerFrom,
  optionalInteger,
  optionalText,
  text,
} from './tables.js';

/** Rows that a provider names by its own id. */
export const providersOwn = { id, providerId: belongsTo('providers'), externalId: text };
export const OWN_ID = ['providerId', 'externalId'];

export const createPeople = async (db) => {
  await createTable(
    db,
    'providers',
    {
      id,
      name: text,
      timezone: text,
      apiKeyHash: text,
      trackerKeyHash: optionalText,
      messagingEnabled: flag,
      callingEnabled: flag,
      textAlertsEnabled: flag,
      tripsFromTracker: flag,
      dispatchPhone: optionalText,
      emergencyNumber: optionalText,
      officeHours: optionalText,
      cutoffMinutes: integerFrom(60),
    },
    { unique: [['apiKeyHash'], ['trackerKeyHash']] }
  );
  await createTable(
    db,
    'parents',
    {
      ...providersOwn,
      phone: text,
      displayName: text,
      createdAt: integer,
      language: text,
      approachMinutes: integer,
      textAlerts: flag,
      autoAnsweredAt: optionalInteger,
      acceptedAt: optionalInteger,
      noticeVersion: optionalInteger,
      feedSeq: integerFrom(0),
    },
    { unique: [OWN_ID, ['phone']] }
  );
  await createTable(
    db,
    'children',
    { ...providersOwn, firstName: text, schoolName: text, lastChangeId: optionalText },
    { unique: [OWN_ID] }
  );
  await createTable(
    db,
    'guardianships',
    { parentId: belongsTo('parents'), childId: belongsTo('children') },
    { primary: ['parentId', 'childId'], indexes: [['childId']] }
  );
  await createTable(
    db,
    'staff',
    { ...providersOwn, role: text, firstName: text, photoUrl: optionalText },
    { unique: [OWN_ID] }
  );
  await createTable(
    db,
    'noticeAcceptances',
    { parentId: belongsTo('parents'), version: integer, language: text, acceptedAt: integer },
    { primary: ['parentId', 'version'] }
  );
  await createTable(
    db,
    'signInCodes',
    {
      parentId: belongsTo('parents'),
      codeHash: optionalText,
      sentAt: integer,
      wrongTries: integerFrom(0),
      lockedUntil: integerFrom(0),
    },
    { primary: ['parentId'] }
  );
  await createTable(
    db,
    'codeRequests',
    { id, parentId: belongsTo('parents'), addressHash: text, at: integer },
    { indexes: [['parentId']] }
  );
  await createTable(
    db,
    'sessions',
    {
      id,
      parentId: belongsTo('parents'),
      refreshHash: text,
      deviceToken: optionalText,
      lastUsedAt: integer,
    },
    { unique: [['refreshHash']], indexes: [['parentId'], ['lastUsedAt']] }
  );
  await createTable(
    db,
    'accessTokens',
    { hash: id, sessionId: belongsTo('sessions'), expiresAt: integer },
    { indexes: [['sessionId'], ['expiresAt']] }
  );
};
