// Importing this module starts a server process, and its SMTP server, for the importing test file.
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll } from 'vitest';
import { loadBundledIndex } from '../../../src/modules/geocoding/loadBundledIndex.js';
import { createAnonymousClient, database } from '../../testServer.js';
import { spawnServer, waitUntilReady } from '../support/serverProcess.js';

// The refusal quotes the recipient, as a real server's does.
const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(new Error(`${address} does not exist`)),
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

export const server = spawnServer({
  variables: {
    LOG_LEVEL: 'debug',
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    MAIL_FROM: 'no-reply@botija.example',
  },
});

beforeAll(() => Promise.all([waitUntilReady(server), loadBundledIndex(database.url)]));

afterAll(async () => {
  await server.stop('SIGTERM');
  await new Promise((resolve) => smtpServer.close(resolve));
});

/** The input has one key per OpenAPI parameter location, beside `user` and `body`. */
export function sendRequest(operation, { user, path, query = {}, header = {}, body }) {
  const url = operation.path.replaceAll(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path[name]));
  const client = createAnonymousClient(server.url);
  const request = client[operation.method](url).query(query).set(header);
  if (user) request.auth(user.token, { type: 'bearer' });
  if (body === undefined) return request;
  if (operation.contentType === 'application/json' || typeof body === 'string') {
    return request.type(operation.contentType).send(body);
  }

  for (const [name, value] of Object.entries(body)) {
    if (Buffer.isBuffer(value)) request.attach(name, value, `${name}.jpg`);
    else request.field(name, value);
  }
  return request;
}
