import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import Icon from '@/components/Icon';
import { usePhotoUri } from '@/hooks/usePhotos';
import { createStyles } from '@/hooks/useTheme';
import type { Photo as PhotoModel } from '@/types/photos';

type Props = {
  photo: PhotoModel;
  /** The order with which the cached copy is removed. */
  orderId: string | null;
  /** Sets the size. The photo is cropped to fill it. */
  style: StyleProp<ViewStyle>;
};

/** An unsent or uploaded photo. Once shown, it is available offline. */
export default function Photo({ photo, orderId, style }: Props) {
  const styles = useStyles();
  const { uri, hasFailed } = usePhotoUri(photo, orderId);

  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        // A disk cache would keep a second copy, which sign-out does not remove.
        <Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={hasFailed ? 'cloud-offline-outline' : 'image-outline'} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
