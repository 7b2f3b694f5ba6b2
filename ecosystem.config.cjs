// For PM2: run `pm2 start ecosystem.config.cjs` in the folder that holds the .env file.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const fromFile = existsSync('.env') ? parseEnv(new TextDecoder().decode(readFileSync('.env'))) : {};
// The local database belongs to one process. Only a replica set of the operator's can be shared.
const isShared = Boolean(process.env.MONGODB_URI ?? fromFile.MONGODB_URI);

module.exports = {
  apps: [
    {
      name: 'salonsetu',
      script: path.join(__dirname, 'backend/src/cli.js'),
      args: 'start',
      cwd: process.cwd(),
      exec_mode: isShared ? 'cluster' : 'fork',
      instances: isShared ? 'max' : 1,
      // Keeps trying while the database is still coming up.
      exp_backoff_restart_delay: 500,
      listen_timeout: 60_000,
      kill_timeout: 75_000,
      // The server stops its database itself, once requests in flight have finished.
      treekill: false,
    },
  ],
};
