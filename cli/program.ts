import { Command, CommanderError } from 'commander';

import { version } from '@/package.json';
import { Refusal, SetupError } from '@/server/refusal';

import { print, type Shell } from './shell';

const SETTINGS_HELP = `
Settings are environment variables, which docs/operating.md explains:
  DATA_DIR          the folder of the SQLite database (./data)
  DATABASE_URL      a postgres:// URL, to use PostgreSQL instead
  HOST, PORT        where to listen (127.0.0.1, 8080)
  SMTP_URL, MAIL_FROM, SMS_WEBHOOK_URL
                    how sign-in codes are sent (with none, they are printed)
  SMS_WEBHOOK_HEADERS, SMS_WEBHOOK_BODY, SMS_WEBHOOK_SUCCESS
                    the gateway's headers, its body, and what a good reply contains
  CODES_PER_DAY     sign-in codes a day for the whole server (2000)
  OPERATOR_NAME, OPERATOR_CONTACT
                    who the privacy page names
  RATE_LIMIT        requests a minute for one account (600)
  TRUST_PROXY       on, or the number of proxies in front (off)`;

const IMPORT_HELP = `
The files are CSV as a spreadsheet saves it, with English or Korean headers:
  name,province,district          date,host,guest,sets
  한강 스파이크,서울,마포구       2025-03-01,한강 스파이크,수원 블록,25-20 23-25 15-12

Sets may go to 25, 21 or 15, and a tally such as 2-1 is enough. Nothing is imported
unless every row is sound. A match that is already recorded is skipped and listed,
so sheets may overlap and come in any order. In a Korean locale the report is in Korean.`;

const TEAM_HELP = "the team's name or id";
const MATCH_HELP = 'the id that `volleyrank matches` lists';
const REASON_HELP = 'why, which the teams will see';
const CONTACT_HELP = 'the e-mail address or mobile number that they sign in with';

function addRepairCommands(program: Command, shell: Shell): void {
  program
    .command('matches')
    .description("list a team's matches with their ids, void ones too")
    .argument('<team...>', TEAM_HELP)
    .action(async (words: string[]) => (await import('./matches')).matches(shell, words.join(' ')));

  program
    .command('void')
    .description('stop a match from counting, and work out again all that followed')
    .argument('<match>', MATCH_HELP)
    .requiredOption('--reason <text>', REASON_HELP)
    .action(async (id: string, { reason }) => (await import('./repairs')).voidMatch(shell, id, reason));

  program
    .command('correct')
    .description("change a match's sets, or bring a void match back")
    .argument('<match>', MATCH_HELP)
    .argument('<sets...>', "25-20 23-25 15-12, the host's points first")
    .requiredOption('--reason <text>', REASON_HELP)
    .action(async (id: string, sets: string[], { reason }) =>
      (await import('./repairs')).correctMatch(shell, id, sets.join(' '), reason),
    );

  program
    .command('merge')
    .description("make two teams one, which gets the other's matches, members and names")
    .argument('<from>', 'the team that goes, by its id or its name, in quotes if it has a space')
    .argument('<into>', 'the team that stays')
    .option('--reason <text>', REASON_HELP)
    .action(async (from: string, into: string, { reason }) =>
      (await import('./repairs')).merge(shell, from, into, reason),
    );

  program
    .command('link')
    .description('say which team a name in the sheets means')
    .argument('<name>', 'the name as the sheets write it, in quotes if it has a space')
    .argument('<team>', TEAM_HELP)
    .action(async (name: string, team: string) => (await import('./repairs')).link(shell, name, team));
}

function addRoleCommands(program: Command, shell: Shell): void {
  const groups = {
    grant: {
      about: 'give someone a role, even before their first sign-in',
      curator: 'let them edit tournaments, review disputes and reports, and repair matches',
      manager: 'hand a team, such as an imported one, to its captain',
    },
    revoke: {
      about: 'take a role back',
      curator: 'make a curator an ordinary user',
      manager: "end someone's management of a team",
    },
  };
  for (const verb of ['grant', 'revoke'] as const) {
    const group = program.command(verb).description(groups[verb].about);
    group
      .command('curator')
      .description(groups[verb].curator)
      .argument('<contact>', CONTACT_HELP)
      .action(async (contact: string) => (await import('./roles'))[verb].curator(shell, contact));
    group
      .command('manager')
      .description(groups[verb].manager)
      .argument('<contact>', CONTACT_HELP)
      .argument('<team...>', TEAM_HELP)
      .action(async (contact: string, words: string[]) =>
        (await import('./roles'))[verb].manager(shell, contact, words.join(' ')),
      );
  }
}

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
    .option('--teams <file>', 'teams: name, province, district, and perhaps division')
    .option('--matches <file>', "results: date, host, guest, sets (the host's points first)")
    .option('--dry-run', 'say what would be added, skipped and corrected, and change nothing')
    .option('--correct', 'apply the rows that look like corrections of recorded matches')
    .option('--reason <text>', `with --correct: ${REASON_HELP}`)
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

  addRepairCommands(program, shell);
  addRoleCommands(program, shell);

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

/** Only a bug gets a stack trace. The system's own failures, such as a file that may not be read, name their call. */
function explain(error: unknown, { language }: Shell): string {
  if (error instanceof Refusal) return error.problem[language];
  if (!(error instanceof Error)) return String(error);
  // Never the whole error: drivers attach addresses and the values of a failed query to it.
  return error instanceof SetupError || 'syscall' in error ? error.message : String(error.stack);
}

/** Runs one command and gives its exit code. */
export async function run(args: readonly string[], shell: Shell): Promise<number> {
  try {
    await buildProgram(shell).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    print(shell.stderr, explain(error, shell));
    return 1;
  }
}
