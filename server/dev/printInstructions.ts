import { networkInterfaces } from 'node:os';
import accounts from '../../dev/accounts.json' with { type: 'json' };
import { calculateDistanceKm } from '../src/utils/geo.js';
import { SIMULATED_SELLERS, type SimulatedSellerSeed } from './seed/data/simulatedSellers.js';
import { TEST_BUYER_HOME } from './seed/data/users.js';

const METRO_PORT = 8081;

export function printInstructions(apiUrl: string): void {
  console.log(`
Botijá's server is running at ${apiUrl}

Open the app
  In a browser  http://localhost:${METRO_PORT}
  On a phone    install a development build (see dev/README.md), join this computer's
                network and open http://${findNetworkAddress()}:${METRO_PORT} from the build's launcher

Test logins
  ${formatLogin('Buyer', accounts.buyer)}
  ${formatLogin('Approved seller', accounts.approvedSeller)}  gets an order after going online
  ${formatLogin('New seller', accounts.newSeller)}
  ${formatLogin('Overdue seller', accounts.overdueSeller)}
  ${formatLogin('Reviewer', accounts.reviewer)}

Simulated sellers and their referral codes
  ${SIMULATED_SELLERS.map(formatSeller).join('\n  ')}

Emails, such as password reset codes, are printed here.
`);
}

function formatLogin(role: string, { email, password }: typeof accounts.buyer): string {
  return `${role.padEnd(18)}${email.padEnd(24)}${password}`;
}

function formatSeller({ user, profile, position, ignoresOffers }: SimulatedSellerSeed): string {
  const distance = `${calculateDistanceKm(TEST_BUYER_HOME, position).toFixed(1)} km`;
  const note = ignoresOffers ? '  ignores offers, so they expire' : '';
  return `${user.name.padEnd(18)}${profile.referralCode}${distance.padStart(9)}${note}`;
}

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  return external?.address ?? '<IP address>';
}
