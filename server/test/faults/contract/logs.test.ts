import { expect, it } from 'vitest';
import { buildPing, createOnlineSeller } from '../../factories/sellers.js';
import { connectSocket } from '../../sockets.js';
import { dependencies } from '../../testServer.js';
import { startOutage } from '../support/outage.js';
import { waitForOutput } from '../support/serverProcess.js';
import { sendRequest, server } from './contractServer.js';
import { OPERATIONS } from './operations.js';
import { createValidInput } from './validInputs/index.js';

const SENSITIVE_KEY =
  /^(token|secret|flowId|codeVerifier|.*password|cpf|email|phone|street|lat|lng)$/i;
const TABLES_WITH_PERSONAL_DATA = ['users', 'seller_profiles', 'addresses', 'orders'];

function listSensitiveValues(input) {
  return Object.entries(input).flatMap(([key, value]) => {
    if (!value || Buffer.isBuffer(value) || key === 'client') return [];
    if (typeof value === 'object') return listSensitiveValues(value);
    return SENSITIVE_KEY.test(key) ? [String(value)] : [];
  });
}

async function alterTables(action: string) {
  for (const table of TABLES_WITH_PERSONAL_DATA) {
    await dependencies.pool.query(`alter table ${table} ${action}`);
  }
}

/** `sendAll` calls every operation, and the socket's ping event, with `inputs`. */
async function prepareTraffic() {
  const requests = [];
  for (const operation of OPERATIONS) requests.push([operation, await createValidInput(operation)]);
  const socketInput = { user: await createOnlineSeller(), ping: buildPing({ distanceKm: 2 }) };
  const socket = await connectSocket(socketInput.user, server.url);

  async function sendAll() {
    for (const [operation, input] of requests) await sendRequest(operation, input);
    await socket.emitWithAck('ping', socketInput.ping);
  }
  return { inputs: [...requests.map(([, input]) => input), socketInput], sendAll };
}

// PostgreSQL's error quotes the failing row, and Drizzle's quotes the query's parameters.
async function runWithFailingWrites(operation) {
  await alterTables('add constraint always_fails check (false) not valid');
  await operation();
  await waitForOutput(server, /"constraint":"always_fails"/);
  await alterTables('drop constraint always_fails');
}

it('logs no token, password, CPF, contact or position, whether requests succeed or fail', async () => {
  const { inputs, sendAll } = await prepareTraffic();

  await runWithFailingWrites(sendAll);
  await sendAll();
  await waitForOutput(server, /SMTP failure/);
  await startOutage(server);
  await sendAll();
  await server.stop('SIGTERM');

  expect(listSensitiveValues(inputs).filter((value) => server.output.includes(value))).toEqual([]);
});
