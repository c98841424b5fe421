import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { getBoundaryParts, getSiteBounds } from '@/domain/geometry';
import { useLocation } from '@/hooks/useLocation';
import { useOrderMap } from '@/hooks/useOrderFiles';
import type { Order } from '@/types/models';

import EmergencySheet from './EmergencySheet';
import MapCanvas from './MapCanvas';
import MeetingPointPanel from './MeetingPointPanel';
import TileStatusPill from './TileStatusPill';

type Props = { order: Pick<Order, 'id' | 'status' | 'boundary' | 'meetingPoint' | 'assigneeIds'> };

export default function MapTab({ order }: Props) {
  const { boundary, meetingPoint } = order;
  const location = useLocation({ enabled: useIsFocused() });
  const orderMap = useOrderMap(order.id);
  const [isEmergencyOpen, setIsEmergencyOpen] = useState(false);
  const boundaryParts = useMemo(() => getBoundaryParts(boundary), [boundary]);
  const bounds = useMemo(() => getSiteBounds({ boundary, meetingPoint }), [boundary, meetingPoint]);

  return (
    <>
      <MapCanvas
        bounds={bounds}
        orderMap={orderMap}
        boundaryParts={boundaryParts}
        meetingPoint={meetingPoint}
        rescuePoints={orderMap?.rescuePoints}
        fix={location.fix}
        status={<TileStatusPill orderMap={orderMap} isOrderDone={order.status === 'done'} />}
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
