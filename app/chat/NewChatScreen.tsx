import Fuse from 'fuse.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Avatar from '@/components/Avatar';
import Banner from '@/components/Banner';
import EmptyState from '@/components/EmptyState';
import ListCard from '@/components/ListCard';
import ListRow from '@/components/ListRow';
import QueryState from '@/components/QueryState';
import Screen from '@/components/Screen';
import SearchField from '@/components/SearchField';
import { useColleagues } from '@/hooks/useColleagues';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useIsOnline } from '@/hooks/useSync';
import { useTheme } from '@/hooks/useTheme';
import type { Colleague } from '@/types/models';

import { useOpenDirectChat } from './useOpenDirectChat';

function searchColleagues(colleagues: Colleague[], searchText: string): Colleague[] {
  if (searchText === '') return colleagues;
  const options = { keys: ['displayName'], threshold: 0.3, ignoreDiacritics: true };
  return new Fuse(colleagues, options).search(searchText).map(({ item }) => item);
}

function ColleagueRow({ colleague: { id, displayName, role } }: { colleague: Colleague }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openDirectChat = useOpenDirectChat('replace');
  const { runAction, isRunning } = useSingleFlight(() => openDirectChat(id));

  return (
    <ListRow
      title={displayName}
      subtitle={t(`common.roles.${role}`)}
      leading={<Avatar name={displayName} />}
      trailing={
        isRunning ? (
          <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
        ) : undefined
      }
      onPress={runAction}
    />
  );
}

function ColleaguePicker({ colleagues }: { colleagues: Colleague[] }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const matches = searchColleagues(colleagues, searchText.trim());

  if (colleagues.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('chat.noColleaguesTitle')}
        hint={t('chat.noColleaguesHint')}
      />
    );
  }
  return (
    <>
      {!isOnline && (
        <Banner tone="neutral" icon="cloud-offline-outline" title={t('chat.needsSignal')} />
      )}
      <SearchField
        label={t('chat.searchColleagues')}
        value={searchText}
        onChangeText={setSearchText}
      />
      {matches.length > 0 ? (
        <ListCard>
          {matches.map((colleague) => (
            <ColleagueRow key={colleague.id} colleague={colleague} />
          ))}
        </ListCard>
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('chat.noMatchTitle')}
          hint={t('chat.noMatchHint')}
          action={{ label: t('chat.showAllColleagues'), onPress: () => setSearchText('') }}
        />
      )}
    </>
  );
}

export default function NewChatScreen() {
  const { t } = useTranslation();
  const query = useColleagues();
  const colleagues = query.data
    ?.filter(({ active }) => active)
    .sort((first, second) => first.displayName.localeCompare(second.displayName));

  return (
    <Screen title={t('chat.newChat')}>
      {colleagues ? <ColleaguePicker colleagues={colleagues} /> : <QueryState query={query} />}
    </Screen>
  );
}
