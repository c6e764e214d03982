import type { TeamMember } from '@waypost/domain/user';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Chip, Column, Row, spacing, Text, TouchableCard } from '../../../components/ui';
import { describeRole } from '../../../format/roles';
import { formatCount } from '../../../format/text';
import { useSession } from '../../../session/session-context';
import { getMemberState, STATE_APPEARANCES } from './member-state';

interface MemberRowProps {
  member: TeamMember;
  onSelect: (memberId: string) => void;
}

/** Memoised, because each position update replaces the list. */
export const MemberRow = memo(function MemberRow({ member, onSelect }: MemberRowProps): ReactNode {
  const { id, displayName, openTaskCount } = member;
  const name = id === useSession().userId ? `${displayName} (you)` : displayName;
  const appearance = STATE_APPEARANCES[getMemberState(member)];
  const summary = [describeRole(member), openTaskCount > 0 && formatCount(openTaskCount, 'open task')]
    .filter(Boolean)
    .join(' · ');

  return (
    <TouchableCard
      label={`${name}, ${summary}, ${appearance.label}`}
      onPress={() => onSelect(id)}
      style={styles.card}
    >
      <Avatar name={displayName} size={44} />
      <Column flex gap="xxs">
        <Row>
          <Text
            variant="cardTitle"
            color={member.active ? 'text' : 'secondaryText'}
            numberOfLines={2}
            style={styles.name}
          >
            {name}
          </Text>
          <Chip {...appearance} />
        </Row>
        <Text variant="secondary">{summary}</Text>
      </Column>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.sm, paddingVertical: spacing.md },
  name: { flex: 1 },
});
