import { dropTexts, queueTexts } from './outbox.js';
import { translator } from '../../rules/i18n.js';
import { distinct } from '../collections.js';
import { selectParents, wantsTexts } from '../parents/parentRows.js';

/** A text to a parent in their language. Where no emergency number is known, none is guessed. */
export const serviceText = ({ id, language, emergencyNumber }, key) => {
  const t = translator(language);
  const emergency = t(emergencyNumber ? 'texts.callNumber' : 'texts.callLocal', {
    number: emergencyNumber,
  });
  return { parentId: id, body: t(`texts.${key}`, { emergency }) };
};

export const confirmTextsOn = (tx, parent) => queueTexts(tx, [serviceText(parent, 'turnedOn')]);

/** Ends texts at once, the waiting ones too. Those who `lapsed` did not choose it, so are told. */
export const turnTextsOff = async (tx, parentIds, { lapsed = false } = {}) => {
  const parents = await selectParents(tx.db)
    .where('parents.id', 'in', parentIds)
    .where('textAlerts', '=', 1)
    .execute();
  await tx.db
    .updateTable('parents')
    .set({ textAlerts: 0 })
    .where('id', 'in', distinct(parents, 'id'))
    .execute();
  await dropTexts(tx, 'parentId', parentIds);
  if (lapsed) {
    await queueTexts(
      tx,
      parents.filter(wantsTexts).map((parent) => serviceText(parent, 'lapsed'))
    );
  }
};
