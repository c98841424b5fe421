import { FlashList, type FlashListProps } from '@shopify/flash-list';

import ListCell from '@/components/ListCell';
import { useRefresh } from '@/hooks/useSync';

/**
 * A FlashList with pull to refresh. `data` must not come from a deferred value or a transition:
 * FlashList drops row layouts while it renders, and throws on a layout event before the commit.
 */
export default function RefreshableList<Item>(props: FlashListProps<Item>) {
  const { isRefreshing, refresh } = useRefresh();

  return (
    <FlashList
      CellRendererComponent={ListCell}
      // By default the list follows its first visible row, which hides whatever appears above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={refresh}
      {...props}
    />
  );
}
