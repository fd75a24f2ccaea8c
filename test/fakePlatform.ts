// Tests in src/ use the development entry's fakes through this module.
export { fakeDevice } from '../dev/fakes/fakeDevice';
export { fakeFiles, setStoredFile } from '../dev/fakes/fakeFiles';
export { fakeNotifications } from '../dev/fakes/fakeNotifications';
export { fakePlatform } from '../dev/fakes/fakePlatform';
