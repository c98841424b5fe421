import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import EmptyState from '@/components/EmptyState';
import Skeleton from '@/components/Skeleton';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useSync';

type Props = {
  query: Pick<UseQueryResult, 'error'> & { refetch: () => unknown };
  /** Applied to the skeleton, for example padding in a Screen without scrolling. */
  style?: StyleProp<ViewStyle>;
};

/** Shown in place of data that `query` has never loaded: loading, offline or error with retry. */
export default function QueryState({ query, style }: Props) {
  const { t } = useTranslation();
  const { getErrorMessage } = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t('common.notLoadedTitle')}
        hint={t('common.notLoadedHint')}
      />
    );
  }
  if (!query.error) return <Skeleton style={style} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.loadFailed')}
      hint={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
}
