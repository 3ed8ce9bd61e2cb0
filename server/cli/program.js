import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { createRequire } from 'node:module';

const { version, description } = createRequire(import.meta.url)('../../package.json');

/** Loads a command only when it runs, so that a client never loads the server or its database. */
const run =
  (name) =>
  async (...args) =>
    (await import(`./commands/${name}.js`)).default(...args);

const positiveNumber = (text) => {
  if (!(Number(text) > 0)) throw new InvalidArgumentError('It must be a number above 0.');
  return Number(text);
};

const joinWithComma = (text, earlier) => (earlier ? `${earlier},${text}` : text);

export const program = new Command('schoolbus')
  .description(description)
  .version(version)
  .showHelpAfterError('Add --help to see how the command is used.');

program.commandsGroup('On the server (these read DATABASE_URL):');

program
  .command('serve')
  .description('serve the API, the socket and the web app; needs SMS_URL')
  .action(run('serve'));

program
  .command('backup')
  .description('copy the embedded database, also while it is in use')
  .argument('<file>', 'where to write the copy')
  .action(run('backup'));

program
  .command('restored')
  .description('run once after restoring PostgreSQL, so that phones reload')
  .action(run('restored'));

program.commandsGroup('From anywhere (these read SCHOOLBUS_URL and SCHOOLBUS_KEY):');

program
  .command('import')
  .description('load the roster from routes.csv, stops.csv and riders.csv')
  .argument('<dir>', 'the folder that holds the three files')
  .requiredOption('--from <date>', 'first day of the term, YYYY-MM-DD')
  .requiredOption('--to <date>', 'last day of the term')
  .option('--except <dates>', 'days without school, as D,D or FIRST..LAST', joinWithComma)
  .option('--country <code>', 'country of phone numbers typed without +', 'US')
  .option('--dry-run', 'show what would be added, changed and removed, and change nothing')
  .option('--allow-removals', 'go ahead even if over a tenth of the riders are removed')
  .option('--allow-swap', 'correct an earlier import that had latitude and longitude swapped')
  .action(run('import'));

program
  .command('dispatch')
  .description("the dispatcher's terminal: watch the inbox, reply, list skips")
  .option('--skips [date]', "only print a day's skipped rides (default: today)")
  .addOption(new Option('--csv', 'print the skips as CSV').implies({ skips: true }))
  .action(run('dispatch'));

program
  .command('trip')
  .description('start, complete or cancel a trip by hand')
  .addArgument(new Argument('<action>').choices(['start', 'complete', 'cancel']))
  .argument('<route>', "the route's id or name, or a trip's id")
  .option('--date <date>', "YYYY-MM-DD (default: today in the provider's zone)")
  .option('--message <text>', 'a note for parents, such as why it is cancelled')
  .action(run('trip'));

program
  .command('feed')
  .description('replay scripted or recorded positions and events, re-timed to now')
  .argument('<script>', 'a .json script, or a .jsonl file of recorded runs')
  .option('--speed <n>', 'play this many times as fast', positiveNumber, 1)
  .option('--trip <id>', 'play on a trip that exists, and set nothing up')
  .option('--wait', 'after setting up, wait for Enter before starting')
  .optionsGroup('For recorded runs:')
  .option('--run <id>', 'which run (default: the first)')
  .addOption(new Option('--rider <phone>', "add this parent's child, with scans").conflicts('trip'))
  .option('--board <stop>', "the rider's stop; the replay starts 5 minutes before it")
  .option('--alight <stop>', 'where the rider gets off; the replay ends there')
  .action(run('feed'));

const parent = program.command('parent').description("end a parent's sessions or clear their lock");
const PARENT = ['<parent>', 'their phone number with its country code, or their id'];

parent
  .command('sign-out')
  .description('end all their sessions, as after a lost phone')
  .argument(...PARENT)
  .action(run('parentSignOut'));

parent
  .command('unlock')
  .description('let them try a code again after five wrong ones')
  .argument(...PARENT)
  .action(run('parentUnlock'));

program.commandsGroup('Setting up:');

program
  .command('demo')
  .description('serve a made-up bus company, with sign-in codes printed here')
  .addOption(
    new Option('--play <story>', 'what happens after signing in')
      .choices(['ride', 'missed', 'correction'])
      .default('ride')
  )
  .option('--no-stand-in', "leave parents' messages to `schoolbus dispatch`")
  .action(run('demo'));

const provider = program.command('provider').description('providers, their settings and keys');

provider.commandsGroup('On the server (these read DATABASE_URL):');

provider
  .command('create')
  .description('add a provider and show its key once')
  .requiredOption('--name <name>', 'as parents know it')
  .requiredOption('--timezone <zone>', 'such as America/Chicago')
  .option('--json', 'print only {id, apiKey}')
  .action(run('providerCreate'));

provider.command('list').description('list the providers').action(run('providerList'));

provider
  .command('reset-key')
  .description('replace a key that was lost')
  .argument('<id>', 'from `schoolbus provider list`')
  .option('--json', 'print only {apiKey}')
  .action(run('providerResetKey'));

provider.commandsGroup('From anywhere (these read SCHOOLBUS_URL and SCHOOLBUS_KEY):');

provider
  .command('settings')
  .description('show the settings, or change some')
  .argument('[changes...]', 'such as messagingEnabled=true dispatchPhone=+12025550100')
  .action(run('providerSettings'));

provider
  .command('replace-key')
  .description('replace the key in use')
  .option('--json', 'print only {apiKey}')
  .action(run('providerReplaceKey'));

provider
  .command('tracker-key')
  .description("make or replace the trackers' key, which can only post positions")
  .option('--json', 'print only {trackerKey}')
  .action(run('providerTrackerKey'));
