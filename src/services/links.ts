import { Linking } from 'react-native';
import { i18n } from '../i18n/i18n';
import { showToast } from './feedback';

/** Opens a URL in another app, or tells the user that none can. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('error', i18n.t('common.linkFailed')));
}
