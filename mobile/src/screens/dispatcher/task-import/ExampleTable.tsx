import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, createThemedStyles, getTintColor, radii, spacing, Text } from '../../../components/ui';

/** Shows the columns that every file needs. */
export function ExampleTable({
  date,
  caption,
  children,
}: PropsWithChildren<{ date: string; caption: string }>): ReactNode {
  const styles = useStyles();
  const columns = [
    { name: 'Title', cells: ['Fix fan', 'Test pump'] },
    { name: 'Address', cells: ['14 Oak St', '8 Elm St'] },
    { name: 'Date', cells: [date, date] },
  ];
  return (
    <Card>
      <Column gap="xxs">
        <Text role="heading" variant="detailTitle">
          One row for each task
        </Text>
        <Text variant="secondary">{caption}</Text>
      </Column>
      <View
        accessible
        role="img"
        aria-label="A table with the columns Title, Address and Date"
        style={styles.table}
      >
        {columns.map(({ name, cells }) => (
          <View key={name} style={styles.column}>
            <Text variant="secondaryStrong" color="accent" numberOfLines={1} style={styles.headerCell}>
              {name}
            </Text>
            {cells.map((cell, index) => (
              <Text key={index} variant="secondary" numberOfLines={1} style={styles.cell}>
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  column: { flexGrow: 1, flexShrink: 1 },
  headerCell: {
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: getTintColor('accent'),
  },
  cell: {
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
