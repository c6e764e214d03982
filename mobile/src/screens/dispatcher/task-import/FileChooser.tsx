import { MAX_IMPORT_ROW_COUNT } from '@waypost/domain/limits';
import { addDays } from '@waypost/domain/time';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  IconTile,
  ListCard,
  ListRow,
  ScrollContent,
  useOverlay,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useFormatter } from '../../../hooks/use-formatter';
import { useNow } from '../../../hooks/use-now';
import { useIsOnline } from '../../../hooks/use-observable';
import { useServices } from '../../../services/services-context';
import { ExampleTable } from './ExampleTable';
import { MAX_IMPORT_SIZE_TEXT } from './import-errors';
import { buildSampleFile } from './sample-file';

export function FileChooser({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  const { fileSharer } = useServices();
  const { showToast } = useOverlay();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const tomorrow = addDays(formatter.getDate(useNow()), 1);
  const sharing = useAsyncAction(
    () => fileSharer.shareFile(buildSampleFile(tomorrow)),
    (message) => showToast(message, 'error'),
  );

  return (
    <ScrollContent
      footer={
        <Button
          icon="folder-open-outline"
          label="Choose a file"
          isDisabled={!isOnline}
          onPress={onChooseFile}
        />
      }
    >
      {!isOnline && (
        <Banner
          severity="warning"
          icon="cloud-offline"
          message="You are offline. Connect to import a file."
        />
      )}
      <ExampleTable
        date={tomorrow}
        caption={`CSV or Excel, up to ${formatter.formatNumber(MAX_IMPORT_ROW_COUNT)} rows and ${MAX_IMPORT_SIZE_TEXT}`}
      >
        <Button
          isCompact
          variant="secondary"
          icon="download-outline"
          label="Get a sample file"
          isLoading={sharing.isRunning}
          onPress={sharing.run}
        />
      </ExampleTable>
      <ListCard>
        <ListRow
          leading={<IconTile name="options" color="violet" />}
          title="Add what you have"
          subtitle="From, To, Priority, Client, Phone, Assignee, Comments, Reference, Latitude, Longitude"
        />
        <ListRow
          leading={<IconTile name="eye" color="info" />}
          title="Check before you import"
          subtitle="You see every row first, and can fix pins."
        />
        <ListRow
          leading={<IconTile name="shield-checkmark" color="success" />}
          title="No duplicates"
          subtitle="Rows that were imported before are skipped."
        />
      </ListCard>
    </ScrollContent>
  );
}
