import { Platform } from 'react-native';
import { startApp } from '../src/startApp';
import { createBrowserPlatform } from './browserPlatform';
import type * as PhonePlatformModule from './phonePlatform';

if (Platform.OS === 'web') {
  startApp(createBrowserPlatform());
} else {
  // A static import of the native modules crashes a browser, and import() would define the
  // location task too late.
  const { createPhonePlatform }: typeof PhonePlatformModule = require('./phonePlatform');
  startApp(createPhonePlatform());
}
