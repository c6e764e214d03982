import { useNavigation } from '@react-navigation/native';
import { listReviewReasons, type CheckIn, type ReviewReason } from '@waypost/domain/check-in';
import type { Task } from '@waypost/domain/task';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SiteMap } from '../../../components/map/SiteMap';
import { PhotoGrid } from '../../../components/media/PhotoGrid';
import { StatusChip } from '../../../components/tasks/TaskChips';
import {
  Avatar,
  Banner,
  Button,
  Card,
  Column,
  Icon,
  IconLine,
  radii,
  Row,
  Text,
  Touchable,
  useOverlay,
} from '../../../components/ui';
import type { Formatter } from '../../../format/formatter';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useFormatter } from '../../../hooks/use-formatter';
import { useSubmitReview } from './use-submit-review';

export interface PendingReview {
  checkIn: CheckIn;
  task: Task;
  employeeName: string;
}

function describeDistance({ distanceM, radiusM }: CheckIn, formatter: Formatter): string {
  return `${formatter.formatDistance(distanceM)} from the site (limit ${formatter.formatDistance(radiusM)})`;
}

function describeReason(reason: ReviewReason, checkIn: CheckIn, formatter: Formatter): string {
  switch (reason) {
    case 'outside_radius':
      return describeDistance(checkIn, formatter);
    case 'accuracy_low':
      return `Weak GPS signal (±${formatter.formatDistance(checkIn.accuracyM ?? 0)})`;
    case 'accuracy_unknown':
      return 'GPS accuracy unknown';
  }
}

function ReviewReasons({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const formatter = useFormatter();
  const reasons = listReviewReasons(checkIn);
  return (
    <Column gap="sm">
      {checkIn.isMocked && <Banner severity="error" title="The phone reported a mock location" />}
      {reasons.map((reason) => (
        <Banner key={reason} severity="warning" title={describeReason(reason, checkIn, formatter)} />
      ))}
      {!reasons.includes('outside_radius') && (
        <IconLine icon="location-outline" text={describeDistance(checkIn, formatter)} />
      )}
    </Column>
  );
}

function ConfirmButton({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { showToast } = useOverlay();
  const confirmation = useAsyncAction(useSubmitReview(checkIn), (message) => showToast(message, 'error'));
  return (
    <Button
      flex
      isCompact
      label="Confirm"
      isLoading={confirmation.isRunning}
      onPress={() => confirmation.run({ state: 'confirmed' })}
    />
  );
}

interface CheckInCardProps extends PendingReview {
  now: Date;
  onReject: () => void;
}

export function CheckInCard({ checkIn, task, employeeName, now, onReject }: CheckInCardProps): ReactNode {
  const navigation = useNavigation();
  const summary = `${task.title} · ${useFormatter().formatDateTime(checkIn.at, now)}`;
  return (
    <Card role="group" aria-label={`Check-in at ${task.title}`}>
      <Touchable
        label={`${employeeName}, ${summary}`}
        onPress={() => navigation.navigate('TaskHistory', { taskId: task.id })}
      >
        <Row gap="md">
          <Avatar name={employeeName} size={44} />
          <Column flex gap="none">
            <Text variant="cardTitle" numberOfLines={1}>
              {employeeName}
            </Text>
            <Text variant="secondary">{summary}</Text>
          </Column>
          {task.status === 'in_progress' ? (
            <Icon name="chevron-forward" />
          ) : (
            <StatusChip status={task.status} />
          )}
        </Row>
      </Touchable>
      <ReviewReasons checkIn={checkIn} />
      <SiteMap
        site={{ ...task, checkInRadiusM: checkIn.radiusM }}
        employee={{ ...checkIn, name: employeeName }}
        style={styles.map}
      />
      <PhotoGrid mediaIds={checkIn.mediaIds} tileSize={56} />
      <Row>
        <Button flex isCompact variant="secondary" label="Reject" onPress={onReject} />
        {/* The list reuses a card for other check-ins, which must not inherit a running request. */}
        <ConfirmButton key={checkIn.id} checkIn={checkIn} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 150, borderRadius: radii.input } });
