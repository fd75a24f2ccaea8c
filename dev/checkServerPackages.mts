import { existsSync } from 'node:fs';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing: run `npm ci --prefix server` first.");
  process.exit(1);
}
