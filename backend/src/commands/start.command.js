import { settings } from '../config/settings.js';
import { startServer } from '../server.js';
import { STOP_SIGNALS } from './maintenance.js';

export async function start(appOptions) {
  const starting = startServer(appOptions);
  let stopping;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      stopping ??= starting.then(server => server.stop()).finally(() => process.exit());
    });
  }
  const server = await starting;
  const codes = settings.smtpUrl ? 'The code is mailed to it.' : 'The code will be printed here.';
  console.log(`SalonSetu is running at ${server.url}/app/`);
  console.log(
    `Sign in as admin with ${settings.smtpUrl ? 'an address in ADMIN_EMAIL' : settings.adminEmails[0]}. ${codes}`,
  );
  return server;
}
