import { FlashList } from '@shopify/flash-list';
import type { ReportSummary } from '@waypost/domain/report';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import {
  Banner,
  Card,
  Column,
  PullToRefresh,
  SearchField,
  SectionHeader,
  SegmentedControl,
  spacing,
  Text,
  useBottomInset,
} from '../../../components/ui';
import { matchesSearch } from '../../../format/search';
import { CompletionChart } from './CompletionChart';
import { Definitions } from './Definitions';
import { ORDER_SEGMENTS, sortEmployees, type EmployeeOrder } from './employee-orders';
import { EmployeeRow } from './EmployeeRow';
import { EmployeeSheet } from './EmployeeSheet';
import { KeyFigures } from './KeyFigures';
import type { TaskOpener } from './report-figures';
import { StatusCard } from './StatusCard';

const MIN_SEARCHABLE_COUNT = 10;

interface ReportListProps {
  summary: ReportSummary;
  rangeText: string;
  onOpenTasks: TaskOpener;
  onRefresh: () => Promise<unknown>;
}

export function ReportList({ summary, rangeText, onOpenTasks, onRefresh }: ReportListProps): ReactNode {
  const { totals, days, employees } = summary;
  const bottomInset = useBottomInset();
  const [searchText, setSearchText] = useState('');
  const [order, setOrder] = useState<EmployeeOrder>('completed');
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedEmployee = employees.find(({ userId }) => userId === selectedUserId);
  const matches = employees.filter(({ displayName }) => matchesSearch(displayName, searchText));

  const header = (
    <Column style={styles.header}>
      <KeyFigures figures={totals} onOpenTasks={onOpenTasks} />
      {days.length > 1 && <CompletionChart days={days} onOpenTasks={onOpenTasks} />}
      <StatusCard figures={totals} onOpenTasks={onOpenTasks} />
      <SectionHeader title="By employee" trailing={<Text variant="overline">On time</Text>} />
      {(employees.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <>
          <SearchField label="Search employees" value={searchText} onChangeText={setSearchText} />
          <SegmentedControl label="Order" segments={ORDER_SEGMENTS} value={order} onChange={setOrder} />
        </>
      )}
    </Column>
  );
  const footer = (
    <Column style={styles.footer}>
      <SectionHeader title="How we count" />
      <Card>
        <Definitions />
      </Card>
    </Column>
  );

  return (
    <>
      <FlashList
        data={sortEmployees(matches, order)}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <EmployeeRow employee={item} onPress={() => setSelectedUserId(item.userId)} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Banner
            severity="info"
            message={searchText ? 'Nobody has that name.' : 'There are no employees yet.'}
          />
        }
        ListFooterComponent={footer}
        // Otherwise the list follows its first visible row to that row's index in a new order.
        maintainVisibleContentPosition={{ disabled: true }}
        renderScrollComponent={KeyboardAwareScrollView}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset + spacing.lg }}
      />
      {selectedEmployee && (
        <EmployeeSheet
          employee={selectedEmployee}
          rangeText={rangeText}
          onOpenTasks={onOpenTasks}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.sm },
});
