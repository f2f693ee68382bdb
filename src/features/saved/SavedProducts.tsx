import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { SkeletonGroup } from '@/components/Skeleton';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { Text } from '@/components/Text';
import { dimensions, spacing } from '@/theme/tokens';

import { SavedItemRow, SavedItemRowSkeleton } from './SavedItemRow';
import type { SavedItem } from './savedItemSchema';
import { useLiveUpdates } from './useLiveUpdates';
import { useRemoveSavedItem, useSavedItems } from './useSavedItems';

/** A longer list starts collapsed, so that the alerts below stay within reach. */
const COLLAPSED_ITEM_COUNT = 6;

function ItemList({ items, isEditing }: { items: SavedItem[]; isEditing: boolean }) {
  const { t } = useTranslation('saved');
  const removeItem = useRemoveSavedItem();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded || isEditing ? items : items.slice(0, COLLAPSED_ITEM_COUNT);

  return (
    <RowGroup>
      {visibleItems.map((item) => (
        <SavedItemRow
          key={item.product.id}
          item={item}
          isEditing={isEditing}
          onRemove={() => removeItem(item)}
        />
      ))}
      {items.length > COLLAPSED_ITEM_COUNT && !isEditing && (
        <Button
          variant="text"
          size="small"
          label={isExpanded ? t('showFewer') : t('showAll', { total: items.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </RowGroup>
  );
}

function NoItems() {
  const { t } = useTranslation('saved');
  const navigation = useNavigation();
  return (
    <Card padding={spacing.xs}>
      <EmptyState
        isCompact
        icon="bookmark-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          label: t('empty.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
        }}
      />
    </Card>
  );
}

const skeleton = (
  <SkeletonGroup>
    <RowGroup>
      <SavedItemRowSkeleton />
      <SavedItemRowSkeleton />
      <SavedItemRowSkeleton />
    </RowGroup>
  </SkeletonGroup>
);

export function SavedProducts() {
  const { t } = useTranslation(['saved', 'common']);
  const query = useSavedItems({ refetchOnMount: 'always' });
  const [isEditing, setIsEditing] = useState(false);
  const items = query.data?.items ?? [];
  if (isEditing && items.length === 0) setIsEditing(false);
  useLiveUpdates(
    items.map((item) => item.product.id),
    query.refetch,
  );

  return (
    <View>
      <StaleDataBanner query={query} />
      <View style={styles.header}>
        <Text variant="section" role="heading">
          {t('products')}
        </Text>
        {query.data && (
          <Text
            variant="label"
            color={items.length >= query.data.limit ? 'warning' : 'textSecondary'}
          >
            {`${items.length}/${query.data.limit}`}
          </Text>
        )}
        {items.length > 0 && (
          <Button
            variant="text"
            size="small"
            label={isEditing ? t('common:done') : t('edit')}
            accessibilityLabel={isEditing ? undefined : t('editProducts')}
            onPress={() => setIsEditing(!isEditing)}
            style={styles.editButton}
          />
        )}
      </View>
      <QueryState query={query} skeleton={skeleton} isCompact>
        {() => (items.length > 0 ? <ItemList items={items} isEditing={isEditing} /> : <NoItems />)}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: dimensions.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  editButton: { marginLeft: 'auto', marginRight: -spacing.lg },
});
