import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Card from '@/components/Card';
import Text from '@/components/Text';
import { spacing } from '@/constants/theme';
import { getNavigationUrl } from '@/domain/externalUrls';
import { formatCoordinates, getDistanceM } from '@/domain/geometry';
import type { LocationState } from '@/hooks/useLocation';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { Coordinates } from '@/types/geometry';

import { useDistanceText } from './useDistanceText';

type Props = {
  meetingPoint: Coordinates | null;
  location: LocationState;
  onEmergencyPress: () => void;
};

/** Nearer than this, GPS noise decides the direction. */
const ARRIVAL_DISTANCE_M = 15;

export default function MeetingPointPanel({ meetingPoint, location, onEmergencyPress }: Props) {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showToast } = useToast();
  const { formatDistance } = useDistanceText();

  function describeWayTo(target: Coordinates): string {
    const { fix, status } = location;
    if (!fix) {
      return t(
        `maps.location.${status === 'denied' || status === 'unavailable' ? status : 'searching'}`,
      );
    }
    if (getDistanceM(fix, target) < ARRIVAL_DISTANCE_M) return t('maps.arrived');
    return `${formatDistance(fix, target)} · ±${Math.round(fix.accuracyM)}\u00a0m`;
  }

  function handleNavigate(target: Coordinates): Promise<void> {
    return linking
      .openUrl(getNavigationUrl(target, Platform.OS))
      .catch(() => showToast(t('maps.noMapsApp'), 'error'));
  }

  const lines = meetingPoint
    ? [describeWayTo(meetingPoint), formatCoordinates(meetingPoint)]
    : [t('maps.noMeetingPointHint')];

  return (
    <Card style={styles.card}>
      <ButtonRow style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" variant="strong">
            {t(meetingPoint ? 'maps.meetingPoint' : 'maps.noMeetingPoint')}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} variant="small" color="textSecondary">
              {line}
            </Text>
          ))}
        </View>
        <Button
          compact
          variant="danger"
          icon="medkit-outline"
          label={t('maps.emergency.title')}
          onPress={onEmergencyPress}
        />
      </ButtonRow>
      {meetingPoint && (
        <Button
          variant="secondary"
          icon="navigate-outline"
          label={t('maps.navigate')}
          onPress={() => handleNavigate(meetingPoint)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  header: { alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 115 },
});
