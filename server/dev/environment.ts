/** The variables that a development, test or benchmark server needs beside DATABASE_URL. */
export const DEVELOPMENT_ENVIRONMENT = {
  PORT: '3000',
  PUBLIC_URL: 'http://localhost:3000',
  PIX_KEY: '123e4567-e12b-12d1-a456-426655440000',
  PIX_MERCHANT_NAME: 'Botija',
  PIX_MERCHANT_CITY: 'Porto Alegre',
  PIX_WEBHOOK_SECRET: 'development-webhook-secret',
  PASSKEY_EXTRA_REDIRECT_URI: 'http://localhost:8081/passkey',
  SUPPORT_CONTACT: 'ajuda@botija.example',
};
