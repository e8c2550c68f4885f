import { noop } from 'es-toolkit';
import { Image, type ImageProps } from 'expo-image';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/services/context';

/** Told of each photo that fails to draw, in case it was deleted elsewhere. */
export const FailedPhotoContext = createContext<(assetId: string) => void>(noop);

interface Props extends Pick<
  ImageProps,
  'style' | 'priority' | 'blurRadius' | 'onDisplay' | 'testID'
> {
  assetId: string;
  onError?(): void;
}

/** Fills its parent, unless it is given a style. Whatever holds it says what it shows. */
export function PhotoImage({ assetId, onError, style, ...props }: Props): ReactNode {
  const { library } = useServices();
  const reportFailure = use(FailedPhotoContext);
  return (
    <Image
      source={{ uri: library.uriOf(assetId) }}
      recyclingKey={assetId}
      // The disk cache goes by URI, and would keep showing a photo as it was before an edit.
      cachePolicy="memory"
      accessible={false}
      alt=""
      style={style ?? StyleSheet.absoluteFill}
      onError={() => {
        reportFailure(assetId);
        onError?.();
      }}
      {...props}
    />
  );
}
