import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/Button';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { QueryPlaceholder } from '../../features/screen/QueryContent';
import { usePixCode } from '../../hooks/queries/bills';
import type { MonthlyBill } from '../../services/api/schema';
import { showToast } from '../../services/feedback';
import { useIsShortScreen } from '../../theme/screenSize';
import { useTheme } from '../../theme/ThemeProvider';

export function PixPayment({ bill }: { bill: MonthlyBill }): ReactNode {
  const { t } = useTranslation();
  const query = usePixCode(bill);
  if (!query.data) return <QueryPlaceholder query={query} skeleton={<PixSkeleton />} />;

  const { payload } = query.data;

  async function copyPayload(): Promise<void> {
    await setStringAsync(payload);
    showToast('success', t('billing.pix.copied'));
  }

  return (
    <>
      <PixQrCode payload={payload} />
      <View className="rounded-input bg-surfaceVariant p-3">
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {payload}
        </Text>
      </View>
      <Button label={t('billing.pix.copy')} icon="copy-outline" onPress={copyPayload} />
      <Text variant="caption" color="textMuted" className="px-4 text-center">
        {t('billing.pix.hint')}
      </Text>
    </>
  );
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
function PixQrCode({ payload }: { payload: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = useIsShortScreen() ? 168 : 196;
  return (
    <View
      accessible
      role="img"
      aria-label={t('billing.pix.qrCode')}
      className="self-center rounded-card border border-border bg-white p-5"
    >
      <QRCode value={payload} size={size} color={colors.black} backgroundColor={colors.white} />
    </View>
  );
}

function PixSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock className="h-60 w-60 self-center rounded-card" />
      <SkeletonBlock className="h-10 rounded-input" />
      <SkeletonBlock className="h-14 rounded-button" />
      <SkeletonBlock className="my-2 h-4 w-2/3 self-center rounded-full" />
    </Skeleton>
  );
}
