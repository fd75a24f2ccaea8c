import { StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import type { ScreenProps, StackParamList } from '../../config/routes';
import { DiscardGuard } from '../../features/forms/DiscardGuard';
import { Screen } from '../../features/screen/Screen';
import { ScreenScroll } from '../../features/screen/ScreenScroll';
import { useAddresses, useCreateAddress, useUpdateAddress } from '../../hooks/queries/addresses';
import { useIsConnected } from '../../hooks/useIsConnected';
import { usePlatform } from '../../platform/PlatformContext';
import { playSuccessHaptic, showToast } from '../../services/feedback';
import { AddressFields } from './AddressFields';
import { DraftPreview } from './DraftPreview';
import { DefaultSwitch, LabelFields } from './LabelFields';
import { useAddressForm, type AddressFormOutput } from './useAddressForm';

const ADDRESS_SCREENS: (keyof StackParamList)[] = [
  'Addresses',
  'AddressSearch',
  'AddressCity',
  'AddressNumber',
  'AddressPin',
  'AddressForm',
];

export function AddressFormScreen({ navigation, route }: ScreenProps<'AddressForm'>): ReactNode {
  const { t } = useTranslation();
  const { draft, addressId } = route.params;
  const [initialDraft] = useState(draft);
  const { MapView } = usePlatform();
  const { data: addresses = [] } = useAddresses();
  const isConnected = useIsConnected();
  const createAddress = useCreateAddress();
  const updateAddress = useUpdateAddress();
  const editedAddress = addresses.find(({ id }) => id === addressId);
  const form = useAddressForm(draft, addresses, editedAddress);
  const [isEditingStreet, setIsEditingStreet] = useState(!draft.street || !draft.district);

  const isPinMoved = draft.lat !== initialDraft.lat || draft.lng !== initialDraft.lng;
  const isStreetReplaced = Boolean(initialDraft.street && form.formState.dirtyFields.street);
  const isPinOutdated = MapView !== null && isStreetReplaced && !isPinMoved;
  const hasOtherAddresses = addresses.some(({ id }) => id !== addressId);

  function openPin(): void {
    const { street, number, district, city, state } = form.getValues();
    const typedDraft = { ...draft, street, number, district, city, state };
    Keyboard.dismiss();
    navigation.navigate('AddressPin', { draft: typedDraft, precision: 'house' });
  }

  function handleSaved(): void {
    playSuccessHaptic();
    showToast('success', t('addresses.form.saved'));
    const { routes } = navigation.getState();
    const openerName = routes.filter(({ name }) => !ADDRESS_SCREENS.includes(name)).at(-1)?.name;
    const screenName = addressId ? 'Addresses' : (openerName ?? 'Tabs');
    // `merge` keeps that screen's params.
    navigation.dispatch(StackActions.popTo(screenName, undefined, { merge: true }));
  }

  function saveAddress(fields: AddressFormOutput): void {
    const input = { ...fields, lat: draft.lat, lng: draft.lng };
    if (addressId) updateAddress.mutate({ ...input, id: addressId }, { onSuccess: handleSaved });
    else createAddress.mutate(input, { onSuccess: handleSaved });
  }

  return (
    <Screen title={t('addresses.form.title')}>
      <ScreenScroll
        footer={
          <Button
            label={t('addresses.form.save')}
            isLoading={createAddress.isPending || updateAddress.isPending}
            isDisabled={!isConnected}
            onPress={form.handleSubmit(saveAddress)}
          />
        }
      >
        <DraftPreview
          draft={draft}
          onMovePin={openPin}
          onEditStreet={isEditingStreet ? undefined : () => setIsEditingStreet(true)}
        />
        <AddressFields
          form={form}
          isEditingStreet={isEditingStreet}
          isPinOutdated={isPinOutdated}
        />
        <LabelFields form={form} />
        {hasOtherAddresses && <DefaultSwitch form={form} />}
      </ScreenScroll>
      <DiscardGuard hasChanges={form.formState.isDirty || isPinMoved} />
    </Screen>
  );
}
