import { serviceText, turnTextsOff } from './optIn.js';
import { queueTexts } from './outbox.js';
import { HOUR } from '../../rules/durations.js';
import { transact } from '../db/transact.js';
import { askToRefresh } from '../feed/append.js';
import { selectParents, updateParent } from '../parents/parentRows.js';

// The word alone: "the bus didn't stop" is a parent who needs the automatic answer.
const STOP = /^\P{L}*(stop|stop ?all|unsubscribe|cancel|end|quit|alto|baja)\P{L}*$/iu;

/** A reply that the gateway passes on. Its words are neither stored nor shown to anyone. */
export const receiveText = (context, { from, text }) =>
  transact(context, async (tx) => {
    // Gateways give the number with a plus, with 00, or bare.
    const phone = `+${from.replace(/\D/g, '').replace(/^00/, '')}`;
    const parent = await selectParents(tx.db)
      .where('phone', '=', phone)
      .forNoKeyUpdate('parents')
      .executeTakeFirst();
    if (!parent) return;
    if (STOP.test(text)) {
      await turnTextsOff(tx, [parent.id]);
      if (parent.textAlerts) await askToRefresh(tx, [parent.id]);
    } else if (tx.now() - (parent.autoAnsweredAt ?? 0) >= HOUR) {
      await updateParent(tx.db, parent, { autoAnsweredAt: tx.now() });
      await queueTexts(tx, [serviceText(parent, 'notRead')]);
    }
  });
