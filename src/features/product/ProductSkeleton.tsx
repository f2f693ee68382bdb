import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { radius, spacing } from '@/theme/tokens';

function ChipRow({ height }: { height: number }) {
  return (
    <View style={styles.row}>
      {[0, 1, 2, 3].map((index) => (
        <Skeleton
          key={index}
          width="auto"
          height={height}
          radius={radius.chip}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

export function ProductSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={86} radius={radius.card} />
      <ChipRow height={74} />
      <Skeleton width="25%" height={20} style={styles.heading} />
      <ChipRow height={54} />
      <Skeleton width="35%" height={20} style={styles.heading} />
      <Skeleton height={300} radius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  chip: { flex: 1 },
  heading: { marginVertical: 10 },
});
