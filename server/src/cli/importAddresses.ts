import { resolve } from 'node:path';
import { importAddresses } from '../modules/geocoding/import/importAddresses.js';
import { runCommand } from './runCommand.js';

await runCommand(async (databaseUrl) => {
  const args = process.argv.slice(2);
  if (args.length === 0 || args.includes('--help')) {
    throw new Error('Usage: npm run import-addresses -- FILE...');
  }

  // npm runs a script in the package's directory and keeps the caller's in INIT_CWD.
  const filePaths = args.map((path) => resolve(process.env.INIT_CWD ?? '', path));
  const summaries = await importAddresses(databaseUrl, filePaths, console.error);
  for (const { name, state, streetCount, houseCount, postalCodeCount } of summaries) {
    console.log(
      `${name}, ${state}: ${streetCount} streets, ${houseCount} house numbers, ${postalCodeCount} postal codes`,
    );
  }
});
