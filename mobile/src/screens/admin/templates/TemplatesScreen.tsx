import type { FormTemplate } from '@waypost/domain/form-template';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { TabHeader } from '../../../components/layout/ScreenHeaders';
import {
  ActionSheet,
  Button,
  EmptyState,
  IconButton,
  PullToRefresh,
  QueryContent,
  Screen,
  spacing,
  useBottomInset,
  useOverlay,
  type SheetAction,
} from '../../../components/ui';
import { formatCount } from '../../../format/text';
import { useAsyncAction } from '../../../hooks/use-async-action';
import type { DispatcherTabProps, RootStackParams } from '../../../navigation/routes';
import { useArchiveTemplateMutation, useListTemplatesQuery } from '../../../store/templates-api';
import { TemplateCard } from './TemplateCard';
import { TemplatePreviewSheet } from './TemplatePreviewSheet';

function useTemplateArchiving(): (template: FormTemplate) => void {
  const { requestConfirmation, showToast } = useOverlay();
  const [sendArchiveRequest] = useArchiveTemplateMutation();

  async function archiveTemplate({ id, name }: FormTemplate): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Archive this template?',
      message: `“${name}” will no longer be offered for new tasks. Existing tasks keep the form and its answers.`,
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendArchiveRequest(id).unwrap();
    showToast('Template archived');
  }

  return useAsyncAction(archiveTemplate, (errorMessage) => showToast(errorMessage, 'error')).run;
}

export function TemplatesScreen({ navigation }: DispatcherTabProps<'Templates'>): ReactNode {
  const query = useListTemplatesQuery();
  const bottomInset = useBottomInset();
  const archiveTemplate = useTemplateArchiving();
  const [menuTemplate, setMenuTemplate] = useState<FormTemplate | null>(null);
  const [previewedTemplate, setPreviewedTemplate] = useState<FormTemplate | null>(null);
  const templateCount = query.data?.length ?? 0;

  const openEditor = (params?: RootStackParams['TemplateEditor']): void =>
    navigation.navigate('TemplateEditor', params);
  const listActions = (template: FormTemplate): SheetAction[] => [
    { title: 'Edit', icon: 'create', onPress: () => openEditor({ templateId: template.id }) },
    { title: 'Preview', icon: 'eye', onPress: () => setPreviewedTemplate(template) },
    {
      title: 'Duplicate',
      icon: 'copy',
      onPress: () => openEditor({ templateId: template.id, isDuplicate: true }),
    },
    { title: 'Archive', icon: 'archive', isDestructive: true, onPress: () => archiveTemplate(template) },
  ];

  return (
    <Screen>
      <TabHeader
        title="Templates"
        subtitle={
          templateCount > 0 ? `${formatCount(templateCount, 'form')} for your tasks` : 'Forms for your tasks'
        }
        actions={
          templateCount > 0 && (
            <IconButton variant="header" icon="add" label="New template" onPress={openEditor} />
          )
        }
      />
      <QueryContent query={query} errorTitle="Couldn't load the templates">
        {(templates) =>
          templates.length === 0 ? (
            <EmptyState
              icon="document-text-outline"
              title="No templates"
              message="Build a form once, and employees fill it in on every task that uses it."
            >
              <Button icon="add" label="New template" onPress={openEditor} />
            </EmptyState>
          ) : (
            <FlatList
              data={templates}
              renderItem={({ item }) => (
                <TemplateCard
                  template={item}
                  onPress={() => openEditor({ templateId: item.id })}
                  onOpenMenu={() => setMenuTemplate(item)}
                />
              )}
              refreshControl={<PullToRefresh onRefresh={query.refetch} />}
              contentContainerStyle={[styles.list, { paddingBottom: bottomInset + spacing.lg }]}
            />
          )
        }
      </QueryContent>
      {menuTemplate && (
        <ActionSheet
          title={menuTemplate.name}
          actions={listActions(menuTemplate)}
          onClose={() => setMenuTemplate(null)}
        />
      )}
      {previewedTemplate && (
        <TemplatePreviewSheet template={previewedTemplate} onClose={() => setPreviewedTemplate(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md, padding: spacing.lg } });
