import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  footnote?: string;
}

/** A card of rows, with a divider between direct children. */
export function RowGroup({ title, footnote, children }: PropsWithChildren<RowGroupProps>) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && (
        <Text variant="label" color="textSecondary" role="heading" style={styles.note}>
          {title}
        </Text>
      )}
      <Card padding={0} style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider inset={spacing.md} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { overflow: 'hidden' },
  note: { paddingHorizontal: spacing.xs },
});
