#!/usr/bin/env node
import { start } from './commands/start.command.js';
import { loadSettings } from './config/settings.js';
import { StartupError } from './lib/errors.js';

const USAGE = `Usage:
  salonsetu [start]   Run the server and the web app`;

const COMMANDS = { start: () => start() };

const [command = 'start', ...args] = process.argv.slice(2);
try {
  if (!Object.hasOwn(COMMANDS, command)) throw new StartupError(USAGE);
  loadSettings();
  await COMMANDS[command](...args);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
