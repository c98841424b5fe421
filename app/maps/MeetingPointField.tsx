import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import ButtonRow from '@/components/ButtonRow';
import Field from '@/components/Field';
import IconButton from '@/components/IconButton';
import { MAX_MEETING_POINT_ACCURACY_M } from '@/constants/maps';
import { formatCoordinates } from '@/domain/geometry';
import { useLocation } from '@/hooks/useLocation';
import type { Coordinates } from '@/types/geometry';

import LocationBanner from './LocationBanner';
import MeetingPointPicker from './MeetingPointPicker';

type Props = { value: Coordinates | null; onChange: (value: Coordinates | null) => void };

export default function MeetingPointField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<'idle' | 'locating' | 'picking'>('idle');
  const { status, fix } = useLocation({
    enabled: mode === 'locating',
    onFix({ lat, lng, accuracyM }) {
      if (accuracyM <= MAX_MEETING_POINT_ACCURACY_M) handleChange({ lat, lng });
    },
  });

  function handleChange(point: Coordinates | null): void {
    setMode('idle');
    onChange(point);
  }

  return (
    <Field label={t('maps.meetingPoint')}>
      {value && (
        <Banner
          icon="flag-outline"
          title={formatCoordinates(value)}
          trailing={
            <IconButton
              icon="close"
              label={t('maps.picker.remove')}
              onPress={() => handleChange(null)}
            />
          }
        />
      )}
      {mode === 'locating' && (
        <LocationBanner
          status={status}
          message={
            fix
              ? t('maps.picker.inaccurate', { meters: Math.round(fix.accuracyM) })
              : t('maps.picker.alternative')
          }
        />
      )}
      <ButtonRow>
        <Button
          grow
          compact
          variant="secondary"
          icon="locate-outline"
          label={t('maps.picker.useCurrentPosition')}
          onPress={() => setMode('locating')}
        />
        <Button
          grow
          compact
          variant="secondary"
          icon="map-outline"
          label={t('maps.picker.pickOnMap')}
          onPress={() => setMode('picking')}
        />
      </ButtonRow>
      {mode === 'picking' && (
        <MeetingPointPicker
          initialPoint={value}
          onConfirm={handleChange}
          onClose={() => setMode('idle')}
        />
      )}
    </Field>
  );
}
