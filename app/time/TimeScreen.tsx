import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '@/components/Banner';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import ListCard from '@/components/ListCard';
import ListRow from '@/components/ListRow';
import QueryState from '@/components/QueryState';
import Screen from '@/components/Screen';
import { getWeek } from '@/domain/calendar';
import { isBooked } from '@/domain/timeChanges';
import { isEditable } from '@/domain/timeEntries';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useRefresh } from '@/hooks/useSync';
import {
  useCurrentWeek,
  useRunningTimer,
  useTimeEntries,
  useWeekQuery,
} from '@/hooks/useTimeEntries';
import type { TabRoutes } from '@/types/routes';

import { formatOrderLabel, useEntryLabels } from './useEntryLabels';
import ReturnedWeekBanner from './week/ReturnedWeekBanner';
import SubmitWeekButton from './week/SubmitWeekButton';
import WeekChart from './week/WeekChart';
import WeekEntries from './week/WeekEntries';
import WeekNavigator from './week/WeekNavigator';

export default function TimeScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Time'>) {
  const { t } = useTranslation();
  const rootNavigation = useNavigation();
  const { role } = useCurrentUser();
  const { timeZone } = useFormat();
  const { formatTimerStart } = useEntryLabels();
  const { refresh } = useRefresh();
  const isNarrow = useIsNarrow();
  const timer = useRunningTimer();
  const currentWeek = useCurrentWeek();
  const week = route.params?.week ?? currentWeek;
  const weekQuery = useWeekQuery(week);
  const nearbyEntries = useTimeEntries(week);

  // Without a parameter the screen follows the calendar, also when the app stays open until Monday.
  useEffect(() => {
    if (route.params?.week === currentWeek) navigation.setParams({ week: undefined });
  }, [route.params?.week, currentWeek, navigation]);

  const entries = nearbyEntries.filter(({ start }) => getWeek(start, timeZone) === week);
  const previousEntry = nearbyEntries.findLast(
    (entry) => isBooked(entry) && getWeek(entry.start, timeZone) < week,
  );
  const canSubmit = entries.filter(isBooked).some(isEditable);

  function renderEntries() {
    if (entries.length > 0) {
      return (
        <WeekEntries week={week} entries={entries} previousWorkEnd={previousEntry?.end ?? null} />
      );
    }
    if (!weekQuery.data) return <QueryState query={weekQuery} />;
    return (
      <EmptyState
        icon="time-outline"
        title={t('time.week.emptyTitle')}
        hint={t('time.week.emptyHint')}
      />
    );
  }

  const addProps = {
    label: t('time.week.add'),
    icon: 'add',
    variant: canSubmit ? 'secondary' : 'primary',
    onPress: () => rootNavigation.navigate('NewTimeEntry', { week }),
  } as const;
  const footer = (
    <>
      {isNarrow && canSubmit ? <IconButton large {...addProps} /> : <Button grow {...addProps} />}
      {canSubmit && <SubmitWeekButton week={week} entries={entries} />}
    </>
  );

  return (
    <Screen title={t('time.title')} footer={footer} onRefresh={refresh}>
      <WeekNavigator week={week} onChange={(newWeek) => navigation.setParams({ week: newWeek })} />
      <ReturnedWeekBanner week={week} entries={entries} />
      {!weekQuery.data && entries.length > 0 && (
        <Banner tone="neutral" icon="cloud-offline-outline" title={t('time.week.incomplete')} />
      )}
      {entries.length > 0 && <WeekChart week={week} entries={entries.filter(isBooked)} />}
      {timer && getWeek(timer.start, timeZone) === week && (
        <Banner
          icon="stopwatch-outline"
          title={t('time.week.running', { time: formatTimerStart(timer.start) })}
          message={formatOrderLabel(timer)}
          onPress={() => navigation.navigate('Dashboard')}
        />
      )}
      {role === 'lead' && (
        <ListCard>
          <ListRow
            icon="people-outline"
            title={t('time.review.title')}
            onPress={() => rootNavigation.navigate('TeamTime', { week })}
          />
        </ListCard>
      )}
      {renderEntries()}
    </Screen>
  );
}
