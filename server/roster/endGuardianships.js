import { distinct } from '../collections.js';
import { blankFramesAbout } from '../feed/append.js';
import { withdrawDecisions } from '../rides/decisions.js';

/** Stops all that reaches these parents about these children, on open sockets too. */
export const endGuardianships = async (tx, provider, links, news) => {
  for (const link of links) {
    for (const table of ['guardianships', 'texts']) {
      await tx.db
        .deleteFrom(table)
        .where('parentId', '=', link.parentId)
        .where('childId', '=', link.childId)
        .execute();
    }
    await blankFramesAbout(tx, link);
    await withdrawDecisions(tx, provider, link);
  }
  news.refreshParents(distinct(links, 'parentId'));
  tx.signal('guardianshipsEnded', links);
};
