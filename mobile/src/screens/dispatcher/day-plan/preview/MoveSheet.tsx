import { FlashList } from '@shopify/flash-list';
import type { PlanTask } from '@waypost/domain/day-plan';
import type { EditablePlan } from '@waypost/domain/plan-edits';
import { Fragment, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Chip, Icon, ListRow, SearchField, Sheet, Text } from '../../../../components/ui';
import { matchesSearch } from '../../../../format/search';
import { useFormatter } from '../../../../hooks/use-formatter';
import { VIOLATION_LABELS } from '../plan-text';
import { listMoveOptions, type MoveOption } from './move-options';
import type { DisplayRoute } from './use-display-routes';

/** Up to this many options are shown at once, without a search field. */
const MAX_SHORT_LIST_LENGTH = 7;

function MoveOptionRow({
  option: { route, effect },
  onPress,
}: {
  option: MoveOption;
  onPress: () => void;
}): ReactNode {
  const formatter = useFormatter();
  const rowProps = {
    title: route.employeeName,
    leading: <Avatar name={route.employeeName} size={36} />,
    onPress,
  };
  if (!effect) {
    return (
      <ListRow
        {...rowProps}
        disabled
        subtitle={VIOLATION_LABELS.declined_by_employee}
        trailing={<Icon name="ban" />}
      />
    );
  }
  const timing = `Arrives ${formatter.formatTime(effect.plannedArrival)} · +${formatter.formatDistance(effect.addedDistanceM)}`;
  const problems = [...new Set(effect.addedViolations)].map((violation) => VIOLATION_LABELS[violation]);
  return (
    <ListRow
      {...rowProps}
      subtitle={[timing, ...problems].join('\n')}
      trailing={
        problems.length > 0 ? (
          <Icon name="warning" color="error" />
        ) : (
          <Chip label="Fits" icon="checkmark" color="success" />
        )
      }
    />
  );
}

interface MoveSheetProps {
  plan: EditablePlan;
  routes: DisplayRoute[];
  task: PlanTask;
  onSelectRoute: (route: DisplayRoute) => void;
  onClose: () => void;
}

export function MoveSheet({ plan, routes, task, onSelectRoute, onClose }: MoveSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const options = useMemo(() => listMoveOptions(plan, routes, task), [plan, routes, task]);
  const isShortList = options.length <= MAX_SHORT_LIST_LENGTH;
  const renderOption = (option: MoveOption): ReactElement => (
    <MoveOptionRow option={option} onPress={() => onSelectRoute(option.route)} />
  );

  return (
    <Sheet title="Who should take it?" subtitle={task.title} isScrollable={isShortList} onClose={onClose}>
      {isShortList ? (
        <View>
          {options.map((option) => (
            <Fragment key={option.route.userId}>{renderOption(option)}</Fragment>
          ))}
        </View>
      ) : (
        <>
          <SearchField label="Search employees" value={searchText} onChangeText={setSearchText} />
          <FlashList
            data={options.filter(({ route }) => matchesSearch(route.employeeName, searchText))}
            keyExtractor={({ route }) => route.userId}
            renderItem={({ item }) => renderOption(item)}
            ListEmptyComponent={<Text variant="secondary">Nobody has that name.</Text>}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
          />
        </>
      )}
    </Sheet>
  );
}
