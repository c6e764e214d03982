import type { ReportRange } from '@waypost/domain/report';
import { useState, type ReactNode } from 'react';
import { ActionSheet, IconButton } from '../../../components/ui';
import { useDownloadSharing } from '../../../hooks/use-download-sharing';
import { useServices } from '../../../services/services-context';

export function ExportButton({ range, rangeText }: { range: ReportRange; rangeText: string }): ReactNode {
  const { locale } = useServices();
  const { shareDownload, isSharing } = useDownloadSharing();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function shareCsv(name: 'summary' | 'tasks'): void {
    const { startDate, endDate } = range;
    const decimalSeparator = locale.decimalSeparator === ',' ? 'comma' : 'point';
    shareDownload({
      path: `/reports/${name}.csv?startDate=${startDate}&endDate=${endDate}&decimalSeparator=${decimalSeparator}`,
      fileName: `Waypost ${name} ${startDate} to ${endDate}.csv`,
      mime: 'text/csv',
    });
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="download-outline"
        label="Export"
        isLoading={isSharing}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title="Export as CSV"
          subtitle={`${rangeText} · opens in Excel`}
          actions={[
            {
              title: 'Summary',
              subtitle: 'One row per employee',
              icon: 'people',
              onPress: () => shareCsv('summary'),
            },
            {
              title: 'Tasks',
              subtitle: 'One row per task, with its times',
              icon: 'list',
              onPress: () => shareCsv('tasks'),
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
