import type { Point } from '@waypost/domain/geo';
import { MAX_SUGGESTION_POSITION_AGE_MS } from '@waypost/domain/tracking';
import { isAssignable, type TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeError } from '../../../api/describe-error';
import { EmployeeOption, rankByDistance } from '../../../components/tasks/EmployeeOption';
import { EmployeePicker } from '../../../components/tasks/EmployeePicker';
import {
  Banner,
  Button,
  Column,
  Field,
  IconTile,
  ListCard,
  ListRow,
  radii,
  Row,
  Sheet,
  Skeleton,
  spacing,
  Text,
  useOverlay,
} from '../../../components/ui';
import { formatDuration } from '../../../format/text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useNow } from '../../../hooks/use-now';
import { useLazyListAssigneeSuggestionsQuery } from '../../../store/assignee-suggestions-api';
import { useListUsersQuery } from '../../../store/users-api';

const SHORTLIST_LENGTH = 3;
const NO_EMPLOYEES_MESSAGE = 'There are no active employees. An admin can invite them from Team.';

interface AssigneeFieldProps {
  site: Point | undefined;
  value: string | null;
  /** False once the task has left the draft status, to which it cannot return. */
  isOptional: boolean;
  onChange: (assigneeId: string | null) => void;
}

function SuggestNearestButton({ site, onChange }: Pick<AssigneeFieldProps, 'site' | 'onChange'>): ReactNode {
  const { showToast } = useOverlay();
  const [fetchSuggestions] = useLazyListAssigneeSuggestionsQuery();

  async function selectNearest(): Promise<void> {
    if (!site) {
      showToast('Choose the address first', 'info');
      return;
    }
    const [nearest] = (await fetchSuggestions(site).unwrap()).suggestions;
    if (nearest) onChange(nearest.userId);
    else
      showToast(
        `Nobody has shared a position in the last ${formatDuration(MAX_SUGGESTION_POSITION_AGE_MS)}`,
        'info',
      );
  }

  const { run, isRunning } = useAsyncAction(selectNearest, (errorMessage) =>
    showToast(errorMessage, 'error'),
  );
  return <Button variant="link" icon="locate" label="Suggest nearest" isLoading={isRunning} onPress={run} />;
}

/** The nearest few and the chosen one. The others are in a sheet with search. */
function Shortlist({
  users,
  site,
  value,
  isOptional,
  onChange,
}: AssigneeFieldProps & { users: TeamMember[] }): ReactNode {
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const employees = rankByDistance(
    users.filter((user) => isAssignable(user) || user.id === value),
    site,
    now,
  );
  const shortlist = employees.filter(({ id }, index) => index < SHORTLIST_LENGTH || id === value);
  if (employees.length === 0) return <Banner severity="info" message={NO_EMPLOYEES_MESSAGE} />;

  return (
    <Column gap="none">
      <ListCard>
        {shortlist.map((employee) => (
          <EmployeeOption
            key={employee.id}
            employee={employee}
            now={now}
            isSelected={employee.id === value}
            onPress={() => onChange(employee.id === value && isOptional ? null : employee.id)}
          />
        ))}
        {employees.length > shortlist.length && (
          <ListRow
            title={`All ${employees.length} employees`}
            leading={<IconTile isRound name="people" size={36} />}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListCard>
      {isSheetOpen && (
        <Sheet title="Assignee" subtitle={site && 'Nearest first'} onClose={() => setIsSheetOpen(false)}>
          <EmployeePicker
            site={site}
            isListed={isAssignable}
            emptyMessage={NO_EMPLOYEES_MESSAGE}
            selectedId={value ?? undefined}
            onSelect={({ id }) => {
              onChange(id);
              setIsSheetOpen(false);
            }}
          />
        </Sheet>
      )}
    </Column>
  );
}

export function AssigneeField({
  error,
  ...props
}: AssigneeFieldProps & { error: string | undefined }): ReactNode {
  const { data: users, error: loadError, isError, refetch } = useListUsersQuery();
  return (
    <Field
      isLabelHidden
      label="Assignee"
      error={error}
      hint={props.value ? undefined : 'Without an assignee, the task is saved as a draft.'}
    >
      <Row justify="space-between" style={styles.header}>
        <Text variant="secondaryStrong" color="secondaryText">
          Assignee
        </Text>
        <SuggestNearestButton {...props} />
      </Row>
      {users && <Shortlist {...props} users={users} />}
      {!users && isError && (
        <Banner
          severity="error"
          message={describeError(loadError)}
          actionLabel="Retry"
          onPress={() => void refetch()}
        />
      )}
      {!users && !isError && <Skeleton height={128} borderRadius={radii.card} />}
    </Field>
  );
}

// The button's touch target is taller than a label, and extends into the gaps around it.
const styles = StyleSheet.create({ header: { marginTop: -spacing.md, marginBottom: -spacing.sm } });
