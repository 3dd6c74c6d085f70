import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppTheme } from '../theme/useAppTheme';

interface SheetListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Returns a `ListRow`. */
  renderItem: (item: Item) => ReactElement;
  /** Stays above the list as it scrolls, such as a `SearchField`. */
  header?: ReactElement;
  /** Scrolls with the list, before its first item. */
  firstRow?: ReactElement | null;
  emptyState?: ReactElement | null;
}

/** The body of a `Sheet` that holds a long, virtualized list. */
export function SheetList<Item>({
  items,
  getKey,
  renderItem,
  header,
  firstRow,
  emptyState,
}: SheetListProps<Item>): ReactElement {
  const { spacing } = useAppTheme();
  return (
    <>
      {header && <View style={{ paddingHorizontal: spacing.lg, gap: spacing.sm }}>{header}</View>}
      <BottomSheetFlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        ListHeaderComponent={firstRow ?? undefined}
        ListEmptyComponent={emptyState ?? undefined}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.xs, paddingBottom: spacing.lg }}
      />
    </>
  );
}
