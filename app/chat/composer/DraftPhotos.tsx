import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import Icon from '@/components/Icon';
import Photo from '@/components/Photo';
import Touchable from '@/components/Touchable';
import { radius, spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { LocalPhoto } from '@/types/photos';

type Props = {
  photos: LocalPhoto[];
  orderId: string | null;
  isImporting: boolean;
  onRemove: (photo: LocalPhoto) => void;
};

const THUMBNAIL_SIZE = 72;

/** The photos that go out with the next Send. A tap on one removes it. */
export default function DraftPhotos({ photos, orderId, isImporting, onRemove }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  if (photos.length === 0 && !isImporting) return null;

  return (
    <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.row}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('photos.remove', { number: index + 1 })}
          onPress={() => onRemove(photo)}
        >
          <Photo photo={photo} orderId={orderId} style={styles.thumbnail} />
          <View style={styles.badge}>
            <Icon name="close" size={16} color="onMedia" />
          </View>
        </Touchable>
      ))}
      {isImporting && (
        <ActivityIndicator
          color={colors.accent}
          aria-label={t('common.loading')}
          style={styles.thumbnail}
        />
      )}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.input,
    backgroundColor: colors.border,
  },
  badge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.mediaControl,
  },
}));
