import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import SplitRow from '@/app/orders/SplitRow';
import SyncStatePill from '@/app/orders/SyncStatePill';
import Avatar from '@/components/Avatar';
import Card from '@/components/Card';
import IconButton from '@/components/IconButton';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { getFirstName } from '@/domain/text';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormat } from '@/hooks/useFormat';
import { createStyles } from '@/hooks/useTheme';
import type { LocalProgressEntry } from '@/types/orders';

import EntryFailure from './EntryFailure';
import EntryPills from './EntryPills';
import PhotoGrid from './PhotoGrid';

type Props = { entry: LocalProgressEntry; onVoid: () => void };

export default function TimelineEntry({ entry, onVoid }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormat();
  const isVoided = entry.voidedAt !== null;
  const canVoid = useCurrentUser().id === entry.userId && !isVoided;

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <Avatar name={entry.userName} size={36} />
        <View style={styles.line} />
      </View>
      <Card style={styles.card}>
        <View style={styles.header}>
          <SplitRow style={styles.heading}>
            <View accessible style={styles.author}>
              <Text variant="strong">{getFirstName(entry.userName)}</Text>
              <Text variant="small" color="textSecondary" tabular>
                {formatTime(entry.createdAt)}
              </Text>
            </View>
            <SyncStatePill syncState={entry.syncState} />
          </SplitRow>
          {canVoid && (
            <IconButton
              icon="ellipsis-vertical"
              label={t('progress.void')}
              onPress={onVoid}
              style={styles.voidButton}
            />
          )}
        </View>
        <Text color={isVoided ? 'textSecondary' : 'text'} style={isVoided && styles.voided}>
          {entry.note}
        </Text>
        <EntryPills entry={entry} />
        {entry.photos.length > 0 && <PhotoGrid photos={entry.photos} orderId={entry.orderId} />}
        {isVoided && (
          <Text variant="small" color="error">
            <Text variant="label" color="error">
              {t('progress.voided')}
            </Text>
            {` · ${entry.voidReason}`}
          </Text>
        )}
        {entry.syncState === 'failed' && <EntryFailure entryId={entry.id} />}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs },
  line: { flex: 1, width: 2, marginBottom: -spacing.sm, backgroundColor: colors.border },
  card: { flex: 1, padding: spacing.md },
  header: { flexDirection: 'row' },
  heading: { flex: 1 },
  author: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // The touch target extends into the card's padding instead of making the header taller.
  voidButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
  voided: { textDecorationLine: 'line-through' },
}));
