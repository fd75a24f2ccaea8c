import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';
import { createSmtpMailer } from './mailer.js';

const MESSAGE = { to: 'ana@example.com', subject: 'Senha', text: 'Digite este código: 123456' };

async function startSmtpServer(options = {}) {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: { username, password } }),
    async onData(stream, { user, envelope }, done) {
      deliveries.push({ user, envelope, source: await text(stream) });
      done();
    },
    ...options,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://botija:p%40ss@127.0.0.1:${smtpServer.server.address().port}`,
    MAIL_FROM: 'Botijá <no-reply@botija.example>',
  });
  return { mailer, deliveries };
}

it('sends from MAIL_FROM to the recipient', async () => {
  const { mailer, deliveries } = await startSmtpServer();

  await mailer.sendMail(MESSAGE);

  expect(deliveries[0].envelope).toMatchObject({
    mailFrom: { address: 'no-reply@botija.example' },
    rcptTo: [{ address: 'ana@example.com' }],
  });
});

it('authenticates with the credentials in SMTP_URL', async () => {
  const { mailer, deliveries } = await startSmtpServer();

  await mailer.sendMail(MESSAGE);

  expect(deliveries[0].user).toEqual({ username: 'botija', password: 'p@ss' });
});

it('encodes accented text as UTF-8', async () => {
  const { mailer, deliveries } = await startSmtpServer();

  await mailer.sendMail(MESSAGE);

  expect(deliveries[0].source).toContain('Digite este c=C3=B3digo: 123456');
});

it("reports a refusal without the recipient's address", async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: ({ address }, _session, done) => done(new Error(`<${address}> is unknown`)),
  });

  await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({
    message: 'SMTP failure: code=EENVELOPE command=RCPT TO responseCode=550',
  });
});

it('creates no mailer without SMTP_URL', () => {
  expect(createSmtpMailer({})).toBeNull();
});
