import type { Route } from './http/route.js';
import { accountRoutes } from './modules/accounts/routes.js';
import { addressRoutes } from './modules/addresses/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { billingRoutes } from './modules/billing/routes.js';
import { catalogRoutes } from './modules/catalog/routes.js';
import { geocodingRoutes } from './modules/geocoding/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { orderRoutes } from './modules/orders/routes.js';
import { passkeyRoutes } from './modules/passkeys/routes.js';
import { publicConfigRoutes } from './modules/publicConfig/routes.js';
import { ratingRoutes } from './modules/ratings/routes.js';
import { sellerRoutes } from './modules/sellers/routes.js';
import { trackingRoutes } from './modules/tracking/routes.js';
import { verificationRoutes } from './modules/verification/routes.js';

export const routes: Route[] = [
  // The order of this list is the order of openapi.json.
  ...authRoutes,
  ...passkeyRoutes,
  ...accountRoutes,
  ...addressRoutes,
  ...geocodingRoutes,
  ...sellerRoutes,
  ...trackingRoutes,
  ...catalogRoutes,
  ...orderRoutes,
  ...ratingRoutes,
  ...verificationRoutes,
  ...billingRoutes,
  ...notificationRoutes,
  ...healthRoutes,
  ...publicConfigRoutes,
];
