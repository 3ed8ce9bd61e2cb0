import { createDesk } from './desk.js';
import { obeyLine } from './obeyLine.js';
import { openInbox } from './openInbox.js';
import { openTerminal } from './screen.js';
import { paint } from '../paint.js';
import { addressee } from './wording.js';
import { CommandError } from '../CommandError.js';
import { plainText } from '../plainText.js';

const obeyLines = async (context) => {
  const { desk, screen } = context;
  screen.ask(desk.prompt);
  for await (const line of screen.lines) {
    try {
      await obeyLine(line.trim(), context);
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      screen.print(paint('yellow', plainText(error.message)));
    }
    screen.ask(desk.prompt);
  }
  if (desk.state.offline && desk.outbox.unsent.size > 0) {
    screen.print('Waiting for the server, to send your replies. Ctrl-C gives up on them.');
  }
  await desk.outbox.drained();
};

const followInbox = (inbox, { desk, screen }) =>
  inbox.follow({
    onItems: desk.show,
    onWaiting: desk.keepWaiting,
    onLost: () => {
      desk.state.offline = true;
      screen.print(paint('yellow', 'Connection lost. Trying again; your replies will wait.'));
    },
    onBack: () => {
      desk.state.offline = false;
      screen.print(paint('green', 'Connected again.'));
    },
  });

/** Runs the dispatcher's terminal until they leave. Gives the number of replies refused. */
export const staffDesk = async (client, { name, timezone, messagingEnabled }) => {
  const leaving = new AbortController();
  const inbox = openInbox(client, leaving.signal);
  const waiting = await inbox.waiting();
  const screen = openTerminal();
  const desk = createDesk({ client, screen, timezone });
  const context = { client, screen, desk, timezone };

  // However the program ends, no reply is dropped without a word.
  process.once('exit', () => {
    for (const { conversation, body } of desk.outbox.unsent) {
      console.error(`Not confirmed as sent to ${addressee(conversation)}: ${plainText(body)}`);
      process.exitCode = 1;
    }
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

  screen.print(`Connected to ${plainText(name)}. Type a conversation's number, or "help".`);
  if (!messagingEnabled) {
    screen.print(
      'Messaging is off. To turn it on: schoolbus provider settings messagingEnabled=true'
    );
  }
  if (waiting.length === 0) screen.print('Nobody is waiting.');
  desk.show(waiting);

  try {
    await Promise.race([obeyLines(context), followInbox(inbox, context)]);
  } finally {
    leaving.abort();
    screen.close();
  }
  return desk.state.refused;
};
