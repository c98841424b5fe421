import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import WeekNavigator from '@/app/time/week/WeekNavigator';
import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import QueryState from '@/components/QueryState';
import Screen from '@/components/Screen';
import SectionTitle from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';
import { getWeekNumber } from '@/domain/calendar';
import { filterByReviewState, REVIEW_STATES } from '@/domain/teamReview';
import { useIsOnline } from '@/hooks/useSync';
import { useTapLock } from '@/hooks/useTapLock';
import { useSubmittedWeeks, useTeamTime } from '@/hooks/useTeamTime';
import type { ScreenProps } from '@/types/routes';

import MemberCard from './MemberCard';

export default function TeamTimeScreen({ route, navigation }: ScreenProps<'TeamTime'>) {
  const { t } = useTranslation();
  const { week } = route.params;
  const query = useTeamTime(week);
  const isOnline = useIsOnline();
  const { runLocked, lockStyle } = useTapLock();
  const otherWeek = useSubmittedWeeks().find((submitted) => submitted.week !== week);

  function renderMembers() {
    const members = query.data;
    if (!members && !isOnline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="neutral"
          title={t('time.review.offlineTitle')}
          hint={t('time.review.offlineHint')}
        />
      );
    }
    if (!members) return <QueryState query={query} />;
    if (members.length === 0) {
      return (
        <EmptyState
          icon="people-outline"
          title={t('time.review.emptyTitle')}
          hint={t('time.review.emptyHint')}
        />
      );
    }
    // One flat list keeps a card open when a review moves it to another section.
    return REVIEW_STATES.flatMap((state) => {
      const sectionMembers = filterByReviewState(members, state);
      if (sectionMembers.length === 0) return [];
      return [
        <SectionTitle
          key={state}
          title={t(`time.review.states.${state}`)}
          count={sectionMembers.length}
        />,
        ...sectionMembers.map((member) => (
          <MemberCard
            key={`${week}:${member.user.id}`}
            week={week}
            member={member}
            canReview={isOnline}
            runLocked={runLocked}
          />
        )),
      ];
    });
  }

  return (
    <Screen title={t('time.review.title')} onRefresh={query.refetch}>
      <WeekNavigator week={week} onChange={(newWeek) => navigation.setParams({ week: newWeek })} />
      {otherWeek && (
        <Banner
          icon="people-outline"
          title={t('time.review.waiting', {
            count: otherWeek.personCount,
            number: getWeekNumber(otherWeek.week),
          })}
          onPress={() => navigation.setParams({ week: otherWeek.week })}
        />
      )}
      {query.data && !isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('time.review.offlineTitle')}
          message={t('time.review.outdated')}
        />
      )}
      <View style={[styles.members, lockStyle]}>{renderMembers()}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({ members: { flexGrow: 1, gap: spacing.md } });
