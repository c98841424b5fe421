import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import IconCircle from '@/components/IconCircle';
import ListCard from '@/components/ListCard';
import ListRow from '@/components/ListRow';
import SectionTitle from '@/components/SectionTitle';
import Sheet from '@/components/Sheet';
import Text from '@/components/Text';
import { EMERGENCY_NUMBER } from '@/constants/maps';
import { radius, spacing } from '@/constants/theme';
import { getCallUrl } from '@/domain/externalUrls';
import { formatHemispheres } from '@/domain/geometry';
import { useColleagues } from '@/hooks/useColleagues';
import type { LocationState } from '@/hooks/useLocation';
import { useServices } from '@/hooks/useServices';
import { createStyles } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import type { Coordinates } from '@/types/geometry';
import type { Schemas } from '@/types/models';

import LocationBanner from './LocationBanner';
import RescuePointList from './RescuePointList';

type Props = {
  visible: boolean;
  location: LocationState;
  meetingPoint: Coordinates | null;
  rescuePoints: Schemas['RescuePoint'][];
  crewIds: string[];
  onClose: () => void;
};

export default function EmergencySheet(props: Props) {
  const { visible, location, meetingPoint, rescuePoints, crewIds, onClose } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { linking } = useServices();
  const { showToast } = useToast();
  const { fix } = location;
  const origin = fix ?? meetingPoint;
  const crew = (useColleagues().data ?? []).flatMap(({ id, displayName, phone, active }) =>
    active && phone && crewIds.includes(id) ? [{ id, displayName, phone }] : [],
  );

  function handleCall(number: string): Promise<void> {
    return linking
      .openUrl(getCallUrl(number))
      .catch(() => showToast(t('maps.emergency.callFailed', { number }), 'error'));
  }

  return (
    <Sheet visible={visible} title={t('maps.emergency.title')} onClose={onClose}>
      <Button
        variant="emergency"
        icon="call"
        label={t('maps.emergency.callNumber', { number: EMERGENCY_NUMBER })}
        onPress={() => handleCall(EMERGENCY_NUMBER)}
      />
      {!fix && <LocationBanner status={location.status} />}
      {origin && (
        <View accessible style={styles.position}>
          <Text variant="label" color="textSecondary">
            {t(fix ? 'maps.position' : 'maps.emergency.meetingPointInstead')}
          </Text>
          {formatHemispheres(origin).map((line) => (
            <Text key={line} variant="timer" style={styles.coordinate}>
              {line}
            </Text>
          ))}
          {fix && (
            <Text variant="small" color="textSecondary">
              {t('maps.accuracy', { meters: Math.round(fix.accuracyM) })}
            </Text>
          )}
        </View>
      )}
      <RescuePointList rescuePoints={rescuePoints} origin={origin} isOwnPosition={fix !== null} />
      {crew.length > 0 && (
        <>
          <SectionTitle title={t('maps.emergency.crew')} />
          <ListCard>
            {crew.map(({ id, displayName, phone }) => (
              <ListRow
                key={id}
                aria-label={t('maps.emergency.callPerson', { name: displayName })}
                leading={<Avatar name={displayName} />}
                title={displayName}
                subtitle={phone}
                trailing={<IconCircle icon="call" />}
                onPress={() => void handleCall(phone)}
              />
            ))}
          </ListCard>
        </>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  position: { padding: spacing.lg, borderRadius: radius.card, backgroundColor: colors.background },
  coordinate: { fontSize: 32, lineHeight: 40 },
}));
