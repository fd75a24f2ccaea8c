import { EventEmitter } from 'node:events';
import { AppState } from 'react-native';

const emitter = new EventEmitter();

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  emitter.emit('change', state);
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    emitter.on(event, listener);
    return { remove: () => emitter.off(event, listener) };
  });
});
