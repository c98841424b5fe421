import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Banner from '@/components/Banner';
import ListCard from '@/components/ListCard';
import ListRow from '@/components/ListRow';
import SectionTitle from '@/components/SectionTitle';
import Text from '@/components/Text';
import { sortByDistance } from '@/domain/geometry';
import type { Coordinates } from '@/types/geometry';
import type { Schemas } from '@/types/models';

import { useDistanceText } from './useDistanceText';

type Props = {
  rescuePoints: Schemas['RescuePoint'][];
  /** The user's position, else the meeting point. */
  origin: Coordinates | null;
  isOwnPosition: boolean;
};

export default function RescuePointList({ rescuePoints, origin, isOwnPosition }: Props) {
  const { t } = useTranslation();
  const { formatDistance } = useDistanceText();

  if (rescuePoints.length === 0) {
    return <Banner tone="neutral" title={t('maps.emergency.noRescuePoints')} />;
  }

  return (
    <>
      <View>
        <SectionTitle title={t('maps.emergency.rescuePoints')} />
        {origin && (
          <Text variant="caption" color="textSecondary">
            {t(isOwnPosition ? 'maps.emergency.fromPosition' : 'maps.emergency.fromMeetingPoint')}
          </Text>
        )}
      </View>
      <ListCard>
        {(origin ? sortByDistance(rescuePoints, origin) : rescuePoints).map((point, index) => (
          <ListRow
            key={index}
            icon="medkit"
            tone="success"
            title={point.number}
            subtitle={point.description}
          >
            {origin && (
              <Text variant="label" color="primary">
                {formatDistance(origin, point)}
              </Text>
            )}
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}
