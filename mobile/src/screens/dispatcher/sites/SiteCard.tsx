import type { SiteSummary } from '@waypost/domain/site';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, IconLine, IconTile, Row, spacing, Text, TouchableCard } from '../../../components/ui';
import type { Formatter } from '../../../format/formatter';
import { formatCount } from '../../../format/text';
import { useFormatter } from '../../../hooks/use-formatter';

function describeVisits({ completedVisitCount, lastCompletedAt }: SiteSummary, formatter: Formatter): string {
  if (!lastCompletedAt) return 'No completed visits yet';
  return `${formatCount(completedVisitCount, 'visit')} · last on ${formatter.formatDate(formatter.getDate(lastCompletedAt), 'withYear')}`;
}

export function SiteCard({ site, onPress }: { site: SiteSummary; onPress: () => void }): ReactNode {
  const visitSummary = describeVisits(site, useFormatter());
  return (
    <TouchableCard
      label={`${site.clientName}, ${site.address}, ${visitSummary}`}
      style={styles.card}
      onPress={onPress}
    >
      <Row gap="md">
        <IconTile name="business" color="violet" />
        <Column flex gap="xs">
          <Text variant="cardTitle" numberOfLines={2}>
            {site.clientName}
          </Text>
          <IconLine icon="location-outline" text={site.address} numberOfLines={2} />
          <IconLine icon="checkmark-done" text={visitSummary} />
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
