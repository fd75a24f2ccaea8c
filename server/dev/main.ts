import cors from 'cors';
import { systemClock } from '../src/adapters/clock.js';
import { createFaceDetector } from '../src/adapters/faceDetector.js';
import { describeError } from '../src/cli/runCommand.js';
import { parseConfig } from '../src/config.js';
import { startJobs } from '../src/jobs/scheduler.js';
import { startServer } from '../src/server.js';
import { DEVELOPMENT_DATABASE_URL } from './databases.js';
import { DEVELOPMENT_ENVIRONMENT } from './environment.js';
import { printingMailer } from './printingMailer.js';
import { printInstructions } from './printInstructions.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { startSimulators } from './simulators/startSimulators.js';

const SIMULATION_TICK_MS = 2000;

async function startDevelopmentServer(): Promise<void> {
  const config = parseConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: DEVELOPMENT_DATABASE_URL,
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? DEVELOPMENT_ENVIRONMENT.PORT}`,
    LOG_LEVEL: 'warn',
    ...process.env,
  });

  const { port, dependencies } = await startServer({
    config,
    clock: systemClock,
    mailer: printingMailer,
    faceDetector: createFaceDetector(),
    // Metro serves the browser preview from another origin.
    middleware: [cors()],
  });
  await seedDatabase(dependencies);
  startJobs(dependencies);

  const apiUrl = `http://localhost:${port}`;
  await startSimulators(dependencies, { apiUrl, tickMs: SIMULATION_TICK_MS });
  printInstructions(apiUrl);
}

try {
  await startDevelopmentServer();
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
