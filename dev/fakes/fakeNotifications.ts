import type { LocalNotifications, MessageSubscriber, PushGateway } from '../../src/platform/types';
import { fakeDevice } from './fakeDevice';

function createSubscriber(field: 'pressedNotification' | 'scriptedMessage'): MessageSubscriber {
  return (listener) =>
    fakeDevice.subscribe((state, previousState) => {
      const message = state[field];
      if (message && message !== previousState[field]) listener(message);
    });
}

export const fakeNotifications: LocalNotifications = {
  async showNotification(message) {
    fakeDevice.setState((state) => ({
      shownNotifications: [...state.shownNotifications, message],
    }));
  },
  async dismissNotification(messageId) {
    fakeDevice.setState((state) => ({
      shownNotifications: state.shownNotifications.filter(({ id }) => id !== messageId),
    }));
  },
  async dismissAllNotifications() {
    fakeDevice.setState({ shownNotifications: [] });
  },
  onNotificationPress: createSubscriber('pressedNotification'),
};

export const fakePushGateway: PushGateway = {
  register: () => undefined,
  onMessage: createSubscriber('scriptedMessage'),
};

export function startFakeOfferAlarm(): () => void {
  fakeDevice.setState({ isOfferAlarmOn: true });
  return () => fakeDevice.setState({ isOfferAlarmOn: false });
}
