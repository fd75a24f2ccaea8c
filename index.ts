import { createNativePlatform } from './src/platform/native';
import { startApp } from './src/startApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

startApp(createNativePlatform(apiUrl));
