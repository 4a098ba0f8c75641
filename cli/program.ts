import { Command, CommanderError } from 'commander';

import { version } from '@/package.json';
import { Refusal, SetupError } from '@/server/refusal';

import { print, type Shell } from './shell';

const SETTINGS_HELP = `
Settings are environment variables:
  DATA_DIR          the folder of the SQLite database (./data)
  DATABASE_URL      a postgres:// URL, to use PostgreSQL instead
  HOST, PORT        where to listen (127.0.0.1, 8080)
  SMTP_URL, MAIL_FROM, SMS_WEBHOOK_URL
                    how sign-in codes are sent (with none, they are printed)
  RATE_LIMIT        requests a minute for one account (600)
  TRUST_PROXY       on, or the number of proxies in front (off)`;

const IMPORT_HELP = `
The files are CSV as a spreadsheet saves it, with English or Korean headers:
  name,province,district          date,host,guest,sets
  한강 스파이크,서울,마포구       2025-03-01,한강 스파이크,수원 블록,25-20 23-25 15-12

Nothing is imported unless every row is sound. Rows that an earlier import
brought are skipped, so a file that has grown can be imported again.`;

const CONTACT_HELP = 'the e-mail address or mobile number that they sign in with';

/** Each command is loaded when it runs, so that none waits for another's libraries. */
function buildProgram(shell: Shell): Command {
  const program = new Command('volleyrank')
    .description("Rankings and matches for Korea's amateur volleyball clubs")
    .version(version)
    .addHelpText('after', SETTINGS_HELP)
    .exitOverride()
    .configureOutput({
      writeOut: (text) => print(shell.stdout, text.trimEnd()),
      writeErr: (text) => print(shell.stderr, text.trimEnd()),
    });

  program
    .command('serve')
    .description('serve the API and the web app')
    .addHelpText('after', SETTINGS_HELP)
    .action(async () => (await import('./serve')).serve(shell));

  program
    .command('demo')
    .description('serve an invented league, from a data folder of its own')
    .option('--dir <folder>', 'where the demo keeps its data', './data-demo')
    .option('--fresh', 'throw the last demo away and make a new one')
    .addHelpText('after', '\nOf the settings, only HOST, PORT, RATE_LIMIT and TRUST_PROXY apply.')
    .action(async (options) => (await import('./demo')).demo(shell, options));

  program
    .command('import')
    .description('load teams and past results from spreadsheets')
    .option('--teams <file>', 'teams: name, province, district')
    .option('--matches <file>', "results: date, host, guest, sets (the host's points first)")
    .addHelpText('after', IMPORT_HELP)
    .action(async (options) => (await import('./import')).importFiles(shell, options));

  program
    .command('rankings')
    .description('print the table of the country or of a region')
    .argument('[region...]', 'a code or name: 11, 서울, Seoul, 강남구, 부산 중구')
    .option('--on <day>', 'the table at the end of that Korean day, as 2025-03-01')
    .option('--division <division>', 'one division: men, women or mixed (남자부, 여자부, 혼성부)')
    .option('--csv', 'print CSV that Excel opens')
    .action(async (words: string[], options) =>
      (await import('./rankings')).rankings(shell, words.join(' '), options),
    );

  program
    .command('verify')
    .description('replay the ledger, and fail if anything stored differs')
    .addHelpText('after', '\nIt changes nothing, and is safe while the server runs.')
    .action(async () => (await import('./verify')).verify(shell));

  const grant = program.command('grant').description('give someone a role, even before their first sign-in');
  grant
    .command('curator')
    .description('let them edit tournaments and review disputes')
    .argument('<contact>', CONTACT_HELP)
    .action(async (contact: string) => (await import('./grant')).curator(shell, contact));
  grant
    .command('manager')
    .description('hand a team, such as an imported one, to its captain')
    .argument('<contact>', CONTACT_HELP)
    .argument('<team...>', "the team's name or id")
    .action(async (contact: string, words: string[]) =>
      (await import('./grant')).manager(shell, contact, words.join(' ')),
    );

  program
    .command('backup')
    .description('copy the SQLite database, also while the server runs')
    .argument('<file>', 'the copy, which must not exist yet')
    .addHelpText('after', '\nTo restore, put the copy in an empty DATA_DIR as volleyrank.sqlite.')
    .action(async (file: string) => (await import('./copies')).backup(shell, file));

  program
    .command('copy-to-postgres')
    .description('copy the SQLite database into an empty PostgreSQL database')
    .argument('<url>', 'postgres://user@host/database; PGPASSWORD can hold the password')
    .addHelpText('after', '\nStop the server first, and start it again with DATABASE_URL set.')
    .action(async (url: string) => (await import('./copies')).moveToPostgres(shell, url));

  return program;
}

/** A failure that its message explains. The system's own, such as a file that may not be read, name their call. */
const isExpected = (error: unknown): error is Error =>
  error instanceof SetupError || error instanceof Refusal || (error instanceof Error && 'syscall' in error);

/** Runs one command and gives its exit code. Only a bug gets a stack trace. */
export async function run(args: readonly string[], shell: Shell): Promise<number> {
  try {
    await buildProgram(shell).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    // Not the whole error: drivers attach addresses and the values of a failed query to it.
    print(
      shell.stderr,
      isExpected(error) ? error.message : String(error instanceof Error ? error.stack : error),
    );
    return 1;
  }
}
