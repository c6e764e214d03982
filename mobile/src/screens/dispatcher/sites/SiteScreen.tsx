import { useNavigation } from '@react-navigation/native';
import { convertSiteToTaskFields, type Site } from '@waypost/domain/site';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StackHeader } from '../../../components/layout/ScreenHeaders';
import { SiteMap } from '../../../components/map/SiteMap';
import { VisitList } from '../../../components/tasks/VisitList';
import {
  Banner,
  Button,
  Footer,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  QueryContent,
  radii,
  Row,
  Screen,
  useOverlay,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useExternalApps } from '../../../hooks/use-external-apps';
import { useFormatter } from '../../../hooks/use-formatter';
import type { ScreenProps } from '../../../navigation/routes';
import { useArchiveSiteMutation, useGetSiteQuery } from '../../../store/sites-api';
import { SiteSheet } from './SiteSheet';

const ICON_SIZE = 40;

function SiteDetails({ site }: { site: Site }): ReactNode {
  const formatter = useFormatter();
  const { callPhone } = useExternalApps();
  const { clientPhone, accessNotes } = site;
  return (
    <ListCard>
      <ListRow
        title={site.address}
        subtitle={`Check-in within ${formatter.formatDistance(site.checkInRadiusM)}`}
        leading={<IconTile name="location" size={ICON_SIZE} />}
      />
      {clientPhone ? (
        <ListRow
          title={clientPhone}
          subtitle="Call the client"
          leading={<IconTile name="call" color="success" size={ICON_SIZE} />}
          onPress={() => callPhone(clientPhone)}
        />
      ) : null}
      {accessNotes ? (
        <ListRow
          title="Access notes"
          subtitle={accessNotes}
          leading={<IconTile name="key" color="warning" size={ICON_SIZE} />}
        />
      ) : null}
    </ListCard>
  );
}

function ArchiveButton({ site }: { site: Site }): ReactNode {
  const navigation = useNavigation();
  const { requestConfirmation, showToast } = useOverlay();
  const [sendArchiveRequest] = useArchiveSiteMutation();

  async function archiveSite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Archive this site?',
      message: `“${site.clientName}” will no longer be offered for new tasks. Its tasks and recurring visits are not changed.`,
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await sendArchiveRequest(site.id).unwrap();
    showToast('Site archived');
    navigation.goBack();
  }

  const { run } = useAsyncAction(archiveSite, (errorMessage) => showToast(errorMessage, 'error'));
  return <IconButton variant="header" icon="archive-outline" label="Archive site" onPress={run} />;
}

export function SiteScreen({ route, navigation }: ScreenProps<'Site'>): ReactNode {
  const query = useGetSiteQuery(route.params.siteId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeSite = query.currentData?.archivedAt === null ? query.currentData : null;

  return (
    <Screen>
      <StackHeader
        title={query.currentData?.clientName ?? 'Site'}
        subtitle="Saved site"
        actions={activeSite && <ArchiveButton site={activeSite} />}
      />
      <QueryContent query={query} errorTitle="Couldn't load the site">
        {(site) => (
          <VisitList
            title="Visit history"
            query={{ siteId: site.id, sortBy: 'window', sortDirection: 'desc' }}
            emptyMessage="Tasks that you create for this site appear here."
          >
            {!activeSite && <Banner severity="warning" icon="archive" title="This site is archived" />}
            <SiteMap site={{ ...site, status: 'assigned' }} style={styles.map} />
            <SiteDetails site={site} />
          </VisitList>
        )}
      </QueryContent>
      {activeSite && (
        <Footer>
          <Row>
            <Button
              variant="secondary"
              icon="create-outline"
              label="Edit"
              onPress={() => setIsSheetOpen(true)}
            />
            <Button
              flex
              icon="add"
              label="New task here"
              onPress={() =>
                navigation.navigate('TaskEditor', {
                  mode: 'create',
                  initialFields: convertSiteToTaskFields(activeSite),
                })
              }
            />
          </Row>
        </Footer>
      )}
      {isSheetOpen && <SiteSheet site={query.currentData} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { height: 150, borderRadius: radii.card } });
