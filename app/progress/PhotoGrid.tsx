import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '@/components/Icon';
import Photo from '@/components/Photo';
import Touchable from '@/components/Touchable';
import { radius, spacing, touchTarget } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import type { Photo as PhotoModel } from '@/types/photos';

type Props<Item> = {
  photos: Item[];
  orderId: string;
  onRemove?: (photo: Item) => void;
};

const CELL_PADDING = 3;

/** Square thumbnails that open the photo viewer. */
export default function PhotoGrid<Item extends PhotoModel>({
  photos,
  orderId,
  onRemove,
}: Props<Item>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable
            aria-label={t('photos.position', { number: index + 1, total: photos.length })}
            onPress={() =>
              navigation.navigate('PhotoViewer', { photos, orderId, initialIndex: index })
            }
          >
            <Photo photo={photo} orderId={orderId} style={styles.photo} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('photos.remove', { number: index + 1 })}
              onPress={() => onRemove(photo)}
              style={styles.removeButton}
            >
              <View style={styles.removeBadge}>
                <Icon name="close" size={18} color="onMedia" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '33.33%', padding: CELL_PADDING },
  photo: { aspectRatio: 1, borderRadius: radius.input },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    padding: spacing.sm,
  },
  removeBadge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: radius.full,
    backgroundColor: colors.mediaControl,
  },
}));
