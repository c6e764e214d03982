import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FileRow } from '../../../components/media/FileRow';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { DeliveryChip, UPLOAD_FAILED_LABEL } from '../../../components/queue/DeliveryChip';
import { describeMutation } from '../../../components/queue/describe-mutation';
import { useDiscardMutation } from '../../../components/queue/use-discard-mutation';
import {
  Banner,
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  spacing,
  Text,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/use-formatter';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { getOrderingKey, type Mutation } from '../../../store/queue/mutation';
import { selectRemainingMedia, selectUploadFraction } from '../../../store/queue/queue-selectors';
import { conflictPostponementChanged, mutationRetried } from '../../../store/queue/queue-slice';
import { RefusalActions } from './RefusalActions';

function UploadProgress({ mutation }: { mutation: Mutation }): ReactNode {
  const file = useAppSelector((state) => selectRemainingMedia(state, mutation)[0]);
  const fileFraction = useAppSelector((state) => file && selectUploadFraction(state, file.id));
  const fileIndex = file ? mutation.media.indexOf(file) : mutation.media.length;
  if (fileIndex === 0 && fileFraction === undefined) return null;
  return (
    <Column gap="xs">
      <Text variant="secondary">
        {fileIndex} of {mutation.media.length} uploaded
      </Text>
      <ProgressBar
        label="Upload progress"
        fraction={(fileIndex + (fileFraction ?? 0)) / mutation.media.length}
      />
    </Column>
  );
}

function DeliveryState({ mutation }: { mutation: Mutation }): ReactNode {
  const dispatch = useAppDispatch();
  const discardMutation = useDiscardMutation();
  const { problem, clientId } = mutation;
  switch (problem?.type) {
    case undefined:
      return <UploadProgress mutation={mutation} />;
    case 'failed':
      return (
        <Row>
          <Button
            flex
            isCompact
            icon="refresh"
            label={UPLOAD_FAILED_LABEL}
            onPress={() => dispatch(mutationRetried(clientId))}
          />
          <IconButton
            icon="trash-outline"
            color="error"
            label="Discard"
            onPress={() => discardMutation(mutation)}
          />
        </Row>
      );
    case 'refused':
      return <RefusalActions key={clientId} mutation={mutation} refusal={problem} />;
    case 'conflict':
      return (
        <Banner
          severity="warning"
          icon="swap-horizontal"
          message="The dispatcher changed this task."
          actionLabel="Review"
          onPress={() =>
            dispatch(conflictPostponementChanged({ taskId: getOrderingKey(mutation), isPostponed: false }))
          }
        />
      );
  }
}

export const MutationCard = memo(function MutationCard({
  mutation,
  now,
}: {
  mutation: Mutation;
  now: Date;
}): ReactNode {
  const formatter = useFormatter();
  const { label, icon, color } = describeMutation(mutation);
  const text = mutation.type === 'form_response' ? null : mutation.body.text;
  const photoIds = mutation.media.filter(({ kind }) => kind === 'photo').map(({ id }) => id);
  const files = mutation.media.filter(({ kind }) => kind === 'file');

  return (
    <Card style={styles.card}>
      <Row gap="md" align="flex-start">
        <IconTile name={icon} color={color} size={42} />
        <Column flex gap="none">
          <Row justify="space-between">
            <Text variant="bodyStrong">{label}</Text>
            <DeliveryChip mutation={mutation} />
          </Row>
          <Text variant="secondary" numberOfLines={2}>
            {formatter.formatDateTime(mutation.at, now)} ·{' '}
            {mutation.type === 'message' ? 'Chat' : mutation.taskLabel}
          </Text>
        </Column>
      </Row>
      {text ? <Text numberOfLines={4}>{text}</Text> : null}
      <PhotoGrid mediaIds={photoIds} tileSize={56} />
      {files.map((file) => (
        <FileRow key={file.id} file={file} />
      ))}
      <DeliveryState mutation={mutation} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });
