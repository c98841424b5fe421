import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Card from '@/components/Card';
import Text from '@/components/Text';
import { COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { formatCoordinates, getDistanceM } from '@/domain/geometry';
import type { LocationState } from '@/hooks/useLocation';
import type { Coordinates } from '@/types/geometry';

import { useDistanceText } from './useDistanceText';
import { useOpenMapsApp } from './useOpenMapsApp';

type Props = {
  meetingPoint: Coordinates | null;
  location: LocationState;
  onEmergencyPress: () => void;
};

/** Nearer than this, GPS noise decides the direction. */
const ARRIVAL_DISTANCE_M = 15;
/** In a shorter window the full panel would cover half of the map. */
const MIN_WINDOW_HEIGHT = 700;

export default function MeetingPointPanel({ meetingPoint, location, onEmergencyPress }: Props) {
  const { t } = useTranslation();
  const openMapsApp = useOpenMapsApp();
  const { formatDistance } = useDistanceText();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height < MIN_WINDOW_HEIGHT || fontScale > COMPACT_MAX_FONT_SCALE;

  function formatDistanceStatus(target: Coordinates): string {
    const { fix, status } = location;
    if (!fix) {
      return t(
        `maps.location.${status === 'denied' || status === 'unavailable' ? status : 'searching'}`,
      );
    }
    if (getDistanceM(fix, target) < ARRIVAL_DISTANCE_M) return t('maps.arrived');
    return formatDistance(fix, target);
  }

  const emergencyButton = (
    <Button
      compact
      grow={isCompact}
      variant="danger"
      icon="medkit-outline"
      label={t('maps.emergency.title')}
      onPress={onEmergencyPress}
    />
  );
  const navigateButton = meetingPoint && (
    <Button
      compact={isCompact}
      grow={isCompact}
      variant="secondary"
      icon="navigate-outline"
      label={t(isCompact ? 'maps.navigateShort' : 'maps.navigate')}
      aria-label={t('maps.navigate')}
      onPress={() => openMapsApp(meetingPoint)}
    />
  );
  const title = t(meetingPoint ? 'maps.meetingPoint' : 'maps.noMeetingPoint');

  if (isCompact) {
    return (
      <Card style={styles.compactCard}>
        <Text variant="label" align="center">
          {meetingPoint && location.fix
            ? `${title} · ${formatDistanceStatus(meetingPoint)}`
            : title}
        </Text>
        <ButtonRow>
          {navigateButton}
          {emergencyButton}
        </ButtonRow>
      </Card>
    );
  }

  const accuracy = location.fix ? ` · ±${Math.round(location.fix.accuracyM)}\u00a0m` : '';
  const lines = meetingPoint
    ? [formatDistanceStatus(meetingPoint) + accuracy, formatCoordinates(meetingPoint)]
    : [t('maps.noMeetingPointHint')];

  return (
    <Card style={styles.card}>
      <ButtonRow style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" variant="strong">
            {title}
          </Text>
          {lines.map((line) => (
            <Text key={line} variant="small" color="textSecondary">
              {line}
            </Text>
          ))}
        </View>
        {emergencyButton}
      </ButtonRow>
      {navigateButton}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  compactCard: { padding: spacing.sm },
  header: { alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 115 },
});
