import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import express, { Router } from 'express';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../../public', import.meta.url));

/** Serves the files of the HTML pages, whose Content-Security-Policy allows only our own scripts. */
export function createAssetRouter(): Router {
  return Router()
    .use('/poppins', express.static(getEntryDirectory('@fontsource/poppins')))
    .use('/simplewebauthn', express.static(getEntryDirectory('@simplewebauthn/browser')))
    .use(express.static(PUBLIC_DIRECTORY));
}

function getEntryDirectory(packageName: string): string {
  return dirname(fileURLToPath(import.meta.resolve(packageName)));
}
