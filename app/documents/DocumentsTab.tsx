import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import EmptyState from '@/components/EmptyState';
import ListCard from '@/components/ListCard';
import QueryState from '@/components/QueryState';
import RefreshableScrollView from '@/components/RefreshableScrollView';
import SectionTitle from '@/components/SectionTitle';
import { useSavedDocumentCount } from '@/hooks/useDocumentFile';
import { useDocuments } from '@/hooks/useOrderFiles';
import { useRefresh } from '@/hooks/useSync';
import type { Order } from '@/types/models';

import DocumentRow from './DocumentRow';

type Props = { order: Pick<Order, 'id' | 'status'> };

export default function DocumentsTab({ order }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, documents } = useDocuments(order.id);
  const savedCount = useSavedDocumentCount(documents ?? []);
  const { refresh } = useRefresh();

  if (!documents) {
    return (
      <RefreshableScrollView>
        <QueryState query={query} />
      </RefreshableScrollView>
    );
  }

  return (
    <RefreshableScrollView>
      {documents.length === 0 ? (
        <EmptyState
          icon="documents-outline"
          title={t('documents.emptyTitle')}
          hint={t('documents.emptyHint')}
          action={{ label: t('documents.checkAgain'), icon: 'refresh', onPress: refresh }}
        />
      ) : (
        <>
          <SectionTitle
            title={t('documents.savedSummary', { savedCount, totalCount: documents.length })}
          />
          <ListCard>
            {documents.map((document) => (
              <DocumentRow
                key={document.id}
                document={document}
                isOrderDone={order.status === 'done'}
                onPress={() => navigation.navigate('Document', { document })}
              />
            ))}
          </ListCard>
        </>
      )}
    </RefreshableScrollView>
  );
}
