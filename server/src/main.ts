import { systemClock } from './adapters/clock.js';
import { createFaceDetector } from './adapters/faceDetector.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { parseConfig } from './config.js';
import { startJobs } from './jobs/scheduler.js';
import { startServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

// The listeners stay registered, because under npm a signal can arrive twice.
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function serveUntilSignal(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await startServer({
    config,
    clock: systemClock,
    mailer: createSmtpMailer(config),
    faceDetector: createFaceDetector(),
  });
  const stopJobs = startJobs(server.dependencies);
  const { logger } = server.dependencies;
  logger.info({ port: server.port }, 'Server started');

  const signal = await waitForStopSignal();
  logger.info({ signal }, 'Server stopping');

  // An unfinished transaction rolls back, and an interrupted job resumes at its next run.
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await stopJobs();
  await server.close();
}

try {
  await serveUntilSignal();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
