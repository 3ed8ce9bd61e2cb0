import fs from 'node:fs/promises';

import { fetchSkips, skipsCsv, skipsTable } from './skips.js';
import { addressee } from './wording.js';
import { CommandError } from '../CommandError.js';
import { dayOrToday } from '../dayOrToday.js';
import { table } from '../table.js';

const HELP = table([
  ['  2', 'open #2 and mark it read; the next line is your reply'],
  ['  reply 2 TEXT', 'reply in one line'],
  ['  read 2', 'mark it read without replying'],
  ['  list', 'all conversations, urgent ones first'],
  ['  skips [DATE]', "skipped rides, today's unless you give YYYY-MM-DD"],
  ['  csv FILE [DATE]', 'save the skipped rides for a spreadsheet'],
  ['  quit', 'leave, once every reply has gone'],
]);

const showSkips = async ({ client, screen, timezone }, day) => {
  const date = dayOrToday(day, timezone);
  screen.print(skipsTable(await fetchSkips(client, date), date));
};

const saveSkips = async ({ client, screen, timezone }, file, day) => {
  const rows = await fetchSkips(client, dayOrToday(day, timezone));
  await fs.writeFile(file, skipsCsv(rows), { flag: 'wx', mode: 0o600 }).catch((error) => {
    const cause = error.code === 'EEXIST' ? 'it already exists' : error.message;
    throw new CommandError(`Cannot save ${file}: ${cause}.`);
  });
  screen.print(`Saved ${file}. Skipped rides: ${rows.length - 1}.`);
};

const markRead = ({ desk, screen }, number) => {
  const conversation = desk.find(number);
  desk.markRead(conversation);
  screen.print(`Marked ${addressee(conversation)} as read.`);
};

// A reply is not waited for, so that the dispatcher can go on working through an outage.
const reply = ({ desk }, number, text) => {
  desk.reply(desk.find(number), text);
};

// A whole line of this form is a command even at the reply prompt: nobody means to send it.
const WORDS = [
  [/^list$/i, ({ desk }) => desk.list()],
  [/^skips(?:\s+(\S+))?$/i, showSkips],
  [/^(?:help|\?)$/i, ({ screen }) => screen.print(HELP)],
  [/^(?:quit|exit)$/i, ({ screen }) => screen.close()],
  [/^reply\s+#?(\d+)\s+(.+)$/is, reply],
  [/^read\s+#?(\d+)$/i, markRead],
  [/^#?(\d+)$/, ({ desk }, number) => desk.open(desk.find(number))],
  [/^csv\s+(.+?)(?:\s+(\d{4}-\d\d-\d\d))?$/i, saveSkips],
];

/** Carries out one typed line. Each reply needs its own pick, so none goes to a stale parent. */
export const obeyLine = async (line, context) => {
  const { desk } = context;
  const { replyingTo } = desk.state;
  desk.state.replyingTo = null;
  if (line === '') return;

  for (const [pattern, action] of WORDS) {
    const match = line.match(pattern);
    if (match) return action(context, ...match.slice(1));
  }
  if (!replyingTo) {
    throw new CommandError('Nothing was sent. Type a conversation\'s number first, or "help".');
  }
  reply(context, replyingTo.number, line);
};
