import { type ReactElement, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../src/services/camera/camera';
import { getAssetUri } from '../src/services/inference/bundledAssets';
import { useDevSettings } from './devSettings';

const SAMPLE_PHOTOS: number[] = [
  require('./samples/claim-photo.jpg'),
  require('./samples/veterinary-photo.jpg'),
];

/** A camera that shows the sample photos in turn. */
export function createSampleCamera(readUri: (uri: string) => Promise<Uint8Array>): Camera {
  let photoCount = 0;

  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
    const [photo] = useState(SAMPLE_PHOTOS[photoCount % SAMPLE_PHOTOS.length]);
    useImperativeHandle(ref, () => ({
      async takePhoto() {
        photoCount += 1;
        return readUri(await getAssetUri(photo));
      },
    }));
    return <Image source={photo} resizeMode="contain" onLoad={onReady} style={styles.photo} />;
  }

  const hasPermission = async (): Promise<boolean> =>
    useDevSettings.getState().permissions === 'granted';
  return { Viewfinder, hasPermission, requestPermission: hasPermission };
}

const styles = StyleSheet.create({ photo: { width: '100%', height: '100%' } });
