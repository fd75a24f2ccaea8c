import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../src/components/Chip';
import type { CameraViewProps } from '../../src/platform/types';
import { fakeDevice } from './fakeDevice';
import { getSamplePhoto, SAMPLE_PHOTOS, type SampleName } from './samplePhotos';

const SAMPLES_BY_FACING = {
  front: ['One face', 'No face'],
  back: ['Doorstep', 'Document'],
} as const;

/** Shows a sample photo as the preview, with chips that choose which one is taken. */
export function FakeCameraView({ ref, facing, onReady, onError }: CameraViewProps): ReactNode {
  const sampleNames = SAMPLES_BY_FACING[facing];
  const [selectedName, setSelectedName] = useState<SampleName>(sampleNames[0]);

  useImperativeHandle(ref, () => ({ takePhoto: async () => getSamplePhoto(selectedName) }));
  useEffect(() => {
    if (fakeDevice.getState().isCameraAvailable) onReady();
    else onError();
  }, [onReady, onError]);

  return (
    <View className="absolute inset-0 flex-row items-end justify-center gap-2 p-1">
      <Image
        accessibilityLabel={selectedName}
        source={SAMPLE_PHOTOS[selectedName]}
        style={StyleSheet.absoluteFill}
      />
      {sampleNames.map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={name === selectedName}
          onPress={() => setSelectedName(name)}
        />
      ))}
    </View>
  );
}
