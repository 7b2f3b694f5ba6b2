#!/usr/bin/env node
import { loadSettings } from './config/settings.js';
import { StartupError } from './lib/errors.js';
import { VERSION } from './lib/version.js';

const USAGE = `Usage:
  salonsetu [start]        Run the server and the web app
  salonsetu backup FILE    Write all records and uploads to FILE; the server may be running
  salonsetu restore FILE   Fill an empty database from FILE
  salonsetu --version
  salonsetu --help

Settings come from the environment, or from a .env file in the current folder:
  HOST, PORT       Where to listen (127.0.0.1, 4000)
  DATA_DIR         The local database (./data), unless MONGODB_URI names a replica set
  ADMIN_EMAIL      Admins' addresses, separated by commas
  SMTP_URL         The mail server; without one, a local trial prints sign-in codes
docs/running.md has the rest.`;

/** Each command, with the number of arguments that it takes. */
const COMMANDS = { start: 0, backup: 1, restore: 1 };

async function main(words) {
  if (words.some(word => ['--help', '-h'].includes(word))) return console.log(USAGE);
  if (words.some(word => ['--version', '-v'].includes(word))) return console.log(VERSION);
  const [command = 'start', ...args] = words;
  if (COMMANDS[command] !== args.length || args[0]?.startsWith('-')) throw new StartupError(USAGE);
  loadSettings();
  const { [command]: run } = await import(`./commands/${command}.command.js`);
  await run(...args);
}

main(process.argv.slice(2)).catch(error => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
