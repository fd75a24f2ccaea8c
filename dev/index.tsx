import { startApp } from '../src/startApp';
import { createBrowserPlatform } from './browserPlatform';

startApp(createBrowserPlatform());
