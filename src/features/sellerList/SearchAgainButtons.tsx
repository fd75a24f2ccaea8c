import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';
import { useIsConnected } from '../../hooks/useIsConnected';
import { getWiderRadiusKm, setRadiusKm, useRadiusKm } from './searchRadius';

interface SearchAgainButtonsProps extends Pick<ButtonProps, 'size'> {
  onRetry: () => Promise<unknown>;
}

/** The actions of a search that found no free seller: repeat it, or widen its radius. */
export function SearchAgainButtons({ size, onRetry }: SearchAgainButtonsProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const [isRetrying, setIsRetrying] = useState(false);
  const widerRadiusKm = getWiderRadiusKm(useRadiusKm());

  function handleRetry(): void {
    setIsRetrying(true);
    void onRetry().finally(() => setIsRetrying(false));
  }

  return (
    <View className="flex-row flex-wrap-reverse gap-2">
      <Button
        label={t('common.tryAgain')}
        variant={widerRadiusKm ? 'outline' : 'primary'}
        size={size}
        className="grow"
        isLoading={isRetrying}
        isDisabled={!isConnected}
        onPress={handleRetry}
      />
      {widerRadiusKm !== undefined && (
        <Button
          label={t('sellers.widenRadius', { radiusKm: widerRadiusKm })}
          size={size}
          className="grow-[3]"
          isDisabled={!isConnected}
          onPress={() => setRadiusKm(widerRadiusKm)}
        />
      )}
    </View>
  );
}
