import type { TaskDetail } from '@waypost/domain/task-responses';
import type { ReactNode } from 'react';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import { Banner, QueryContent, Screen, ScrollContent } from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import type { ScreenProps, TaskEditorParams } from '../../../navigation/routes';
import { useGetSeriesQuery } from '../../../store/series-api';
import { useGetTaskDetailQuery } from '../../../store/tasks-api';
import type { EditorTarget } from './editor-target';
import { SaveFooter } from './SaveFooter';
import { TaskFieldList } from './TaskFieldList';
import { useTaskForm } from './use-task-form';

const TITLES: Record<EditorTarget['mode'], string> = {
  create: 'New task',
  edit: 'Edit task',
  duplicate: 'Duplicate task',
  series: 'Edit recurring visit',
};

function TaskEditor({ target }: { target: EditorTarget }): ReactNode {
  const { form, baseInputs } = useTaskForm(target);
  return (
    <ScrollContent footer={<SaveFooter form={form} baseInputs={baseInputs} target={target} />}>
      {target.mode === 'series' && (
        <Banner
          severity="info"
          icon="repeat"
          message="Changes apply to every visit from today that has not started."
        />
      )}
      <TaskFieldList form={form} target={target} />
    </ScrollContent>
  );
}

/** Edits the visit `detail` with its series, or without it the series itself. */
function SeriesEditor({ seriesId, detail }: { seriesId: string; detail?: TaskDetail }): ReactNode {
  const query = useGetSeriesQuery(seriesId);
  return (
    <QueryContent query={query} errorTitle="Couldn't load the recurring visit">
      {(series) => (
        <TaskEditor target={detail ? { mode: 'edit', detail, series } : { mode: 'series', series }} />
      )}
    </QueryContent>
  );
}

function ExistingTaskEditor({ mode, taskId }: Extract<TaskEditorParams, { taskId: string }>): ReactNode {
  const query = useGetTaskDetailQuery(taskId);
  return (
    <QueryContent query={query} errorTitle="Couldn't load the task">
      {(detail) =>
        mode === 'edit' && detail.task.seriesId ? (
          <SeriesEditor seriesId={detail.task.seriesId} detail={detail} />
        ) : (
          <TaskEditor target={{ mode, detail }} />
        )
      }
    </QueryContent>
  );
}

export function TaskEditorScreen({ route: { params } }: ScreenProps<'TaskEditor'>): ReactNode {
  const formatter = useFormatter();
  const title = params.mode === 'create' && params.isRecurring ? 'New recurring visit' : TITLES[params.mode];
  return (
    <Screen>
      <StackHeader title={title} subtitle={`Times are in ${formatter.formatTimezone()}`} />
      {params.mode === 'create' && <TaskEditor target={params} />}
      {params.mode === 'series' && <SeriesEditor seriesId={params.seriesId} />}
      {'taskId' in params && <ExistingTaskEditor {...params} />}
    </Screen>
  );
}
