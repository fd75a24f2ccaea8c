import { useIsFocused } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../config/routes';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useSellerByReferralCode } from '../../hooks/queries/referralCode';
import { getFailureCode } from '../../services/api/errors';
import { showToast } from '../../services/feedback';
import { useIsShortScreen } from '../../theme/screenSize';
import { parseReferralCode, REFERRAL_CODE_LENGTH } from '../../utils/referralCode';
import { CodeCells } from './CodeCells';
import { LookupStatus } from './LookupStatus';

/** Opens the seller's store as soon as the code is complete and valid. */
export function ReferralCodeScreen({ navigation, route }: ScreenProps<'ReferralCode'>): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [code, setCode] = useState(route.params?.code ?? '');
  const query = useSellerByReferralCode(code);
  const sellerId = query.data?.id;

  useEffect(() => {
    if (sellerId && isFocused) navigation.replace('Store', { sellerId });
  }, [navigation, sellerId, isFocused]);

  function handlePaste(text: string): void {
    const pastedCode = parseReferralCode(text);
    if (pastedCode) setCode(pastedCode);
    else showToast('error', t('referral.nothingToPaste'));
  }

  function handleChangeText(text: string): void {
    // A paste is appended to what the input holds, but it must replace that.
    const insertedText = text.startsWith(code) ? text.slice(code.length) : text;
    if (insertedText.length >= REFERRAL_CODE_LENGTH) handlePaste(insertedText);
    else setCode(parseReferralCode(text) ?? code);
  }

  return (
    <Screen title={t('referral.title')}>
      <ScreenScroll>
        <Introduction />
        <CodeCells
          code={code}
          hasError={getFailureCode(query.error) === 'NOT_FOUND'}
          autoFocus={!route.params}
          onChangeText={handleChangeText}
        />
        <LookupStatus query={query} />
        <Button
          icon="clipboard-outline"
          label={t('referral.paste')}
          variant="outline"
          size="small"
          className="self-center"
          onPress={async () => handlePaste(await getStringAsync().catch(() => ''))}
        />
      </ScreenScroll>
    </Screen>
  );
}

/** On a short screen the keyboard leaves room only for the message. */
function Introduction(): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();
  return (
    <View className="gap-1 pb-2">
      {!isShortScreen && (
        <View className="gap-3">
          <Illustration artwork="scooter" size={116} />
          <Text role="heading" variant="title" className="text-center">
            {t('referral.heading')}
          </Text>
        </View>
      )}
      <Text color="textMuted" className="text-center">
        {t('referral.message')}
      </Text>
    </View>
  );
}
