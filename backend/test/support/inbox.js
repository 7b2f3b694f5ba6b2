import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on this machine, for `SMTP_URL`. While `isDown`, it turns every caller away. */
export async function openInbox() {
  const mails = [];
  const inbox = { isDown: false, turnedAway: 0 };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(session, done) {
      if (!inbox.isDown) return done();
      inbox.turnedAway += 1;
      done(Object.assign(new Error('Service not available'), { responseCode: 421 }));
    },
    async onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      mails.push({ ...(await simpleParser(stream)), recipients });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const mailsTo = email => mails.filter(({ recipients }) => recipients.includes(email));
  return Object.assign(inbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mailsTo,
    /** Takes the place of a test server's own, since mailed codes are not printed. */
    codeFrom: (email, ask) =>
      ask().then(() =>
        mailsTo(email)
          .flatMap(mail => /^\d+/.exec(mail.subject) ?? [])
          .at(-1),
      ),
    close: () => smtp.close(),
  });
}
