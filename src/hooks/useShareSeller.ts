import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/PlatformContext';

/** Shares a link to the server's page, because chat apps do not link a custom scheme. */
export function useShareSeller(): (name: string, referralCode: string) => void {
  const { t } = useTranslation();
  const { apiUrl, shareText } = usePlatform();
  return (name, code) =>
    void shareText(t('store.shareMessage', { name, code, url: `${apiUrl}/s/${code}` }));
}
