import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Pill from '@/components/Pill';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';
import { getBoundaryParts, getSiteBounds } from '@/domain/geometry';
import { useConfirm } from '@/hooks/useConfirm';
import { useLocation } from '@/hooks/useLocation';
import { useOrderMap } from '@/hooks/useOrderFiles';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { Order } from '@/types/models';

import EmergencySheet from './EmergencySheet';
import MapCanvas from './MapCanvas';
import MeetingPointPanel from './MeetingPointPanel';
import TileStatusPill from './TileStatusPill';

type Props = { order: Pick<Order, 'id' | 'status' | 'boundary' | 'meetingPoint' | 'assigneeIds'> };

export default function MapTab({ order }: Props) {
  const { boundary, meetingPoint } = order;
  const { t } = useTranslation();
  const { linking } = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const location = useLocation({ enabled: useIsFocused() });
  const orderMap = useOrderMap(order.id);
  const [isEmergencyOpen, setIsEmergencyOpen] = useState(false);
  const boundaryParts = useMemo(() => getBoundaryParts(boundary), [boundary]);
  const bounds = useMemo(() => getSiteBounds({ boundary, meetingPoint }), [boundary, meetingPoint]);

  async function handleLocateWithoutFix(): Promise<void> {
    if (location.status !== 'denied') {
      const reason = location.status === 'unavailable' ? 'unavailable' : 'searching';
      return showToast(t(`maps.location.${reason}`), 'info');
    }
    const isConfirmed = await confirm({
      title: t('maps.location.denied'),
      message: t('maps.location.deniedHint'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await linking.openSettings();
  }

  return (
    <>
      <MapCanvas
        bounds={bounds}
        orderMap={orderMap}
        boundaryParts={boundaryParts}
        meetingPoint={meetingPoint}
        rescuePoints={orderMap?.rescuePoints}
        fix={location.fix}
        onLocateWithoutFix={handleLocateWithoutFix}
        status={
          bounds ? (
            <TileStatusPill orderMap={orderMap} isOrderDone={order.status === 'done'} />
          ) : (
            <Pill
              icon="help-circle-outline"
              tone="warning"
              label={t('maps.noSite')}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            />
          )
        }
        panel={
          <MeetingPointPanel
            meetingPoint={meetingPoint}
            location={location}
            onEmergencyPress={() => setIsEmergencyOpen(true)}
          />
        }
      />
      <EmergencySheet
        visible={isEmergencyOpen}
        location={location}
        meetingPoint={meetingPoint}
        rescuePoints={orderMap?.rescuePoints ?? []}
        crewIds={order.assigneeIds}
        onClose={() => setIsEmergencyOpen(false)}
      />
    </>
  );
}
