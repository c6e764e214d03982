import { MAX_NAME_LENGTH } from '@waypost/domain/limits';
import { MINUTE_MS } from '@waypost/domain/time';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IntegerField } from '../../../components/inputs/IntegerField';
import { RadiusField } from '../../../components/inputs/RadiusField';
import {
  Column,
  ControlledTextField,
  ErrorText,
  Icon,
  IconTile,
  ListCard,
  ListRow,
  spacing,
  type IconName,
} from '../../../components/ui';
import { formatSchedule } from '../../../format/schedule';
import { formatDuration } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';
import { useListTemplatesQuery } from '../../../store/templates-api';
import { getEditedDetail, getEditedSeries, type EditorTarget } from './editor-target';
import { RepeatSheet } from './RepeatSheet';
import { getWindowDate, type TaskInputs } from './task-inputs';
import { TemplateSheet } from './TemplateSheet';

const ICON_SIZE = 36;

interface RowProps {
  control: Control<TaskInputs>;
}

interface SheetRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  error: string | undefined;
  renderSheet: (onClose: () => void) => ReactNode;
}

function SheetRow({ icon, error, renderSheet, ...rowProps }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={error !== undefined && styles.expanded}>
      <ListRow
        {...rowProps}
        leading={<IconTile name={icon} size={ICON_SIZE} />}
        onPress={() => setIsOpen(true)}
      />
      <ErrorText message={error} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </View>
  );
}

function RepeatRow({ control, isOptional }: RowProps & { isOptional: boolean }): ReactNode {
  const formatter = useFormatter();
  const { field, fieldState } = useController({ control, name: 'repeat' });
  const startDate = getWindowDate({ window: useWatch({ control, name: 'window' }) }, formatter.timezone);
  return (
    <SheetRow
      title="Repeat"
      subtitle={field.value ? formatSchedule(field.value, formatter) : 'Never'}
      icon="repeat"
      error={fieldState.error?.message}
      renderSheet={(onClose) => (
        <RepeatSheet
          value={field.value}
          startDate={startDate}
          isOptional={isOptional}
          onChange={field.onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

function TemplateRow({ control }: RowProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'templateId' });
  const { data: templates } = useListTemplatesQuery();
  const unlistedName = templates ? 'An archived form' : 'A form is attached';
  const name = templates?.find(({ id }) => id === field.value)?.name ?? unlistedName;
  return (
    <SheetRow
      title="Form"
      subtitle={field.value ? name : 'None'}
      icon="document-text"
      error={fieldState.error?.message}
      renderSheet={(onClose) => (
        <TemplateSheet value={field.value} onChange={field.onChange} onClose={onClose} />
      )}
    />
  );
}

function MoreOptions({ control }: RowProps): ReactNode {
  const formatter = useFormatter();
  const duration = useController({ control, name: 'serviceDurationMinutes' });
  const radius = useController({ control, name: 'checkInRadiusM' });
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && (duration.fieldState.invalid || radius.fieldState.invalid)) setIsExpanded(true);

  const durationText = formatDuration((duration.field.value ?? 0) * MINUTE_MS);
  const radiusText = formatter.formatDistance(radius.field.value ?? 0);
  return (
    <View>
      <ListRow
        title="More options"
        subtitle={`${durationText} on site · ${radiusText} radius`}
        leading={<IconTile name="options" size={ICON_SIZE} />}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column gap="lg" style={styles.expanded}>
          <IntegerField
            label="Time on site"
            unit="min"
            hint="Used when you plan the day."
            value={duration.field.value}
            error={duration.fieldState.error?.message}
            onChange={duration.field.onChange}
          />
          <RadiusField
            value={radius.field.value}
            error={radius.fieldState.error?.message}
            onChange={radius.field.onChange}
          />
          <ControlledTextField
            control={control}
            name="reference"
            label="Reference"
            placeholder="Your order or ticket number"
            autoCorrect={false}
            maxLength={MAX_NAME_LENGTH}
          />
        </Column>
      )}
    </View>
  );
}

/** The inputs that most tasks leave at their defaults. */
export function TaskOptions({ control, target }: RowProps & { target: EditorTarget }): ReactNode {
  const hasSeries = getEditedSeries(target) !== undefined;
  const canRepeat = hasSeries || getEditedDetail(target) === null;
  return (
    <ListCard>
      <TemplateRow control={control} />
      {canRepeat && <RepeatRow control={control} isOptional={!hasSeries} />}
      <MoreOptions control={control} />
    </ListCard>
  );
}

const styles = StyleSheet.create({ expanded: { paddingBottom: spacing.lg } });
