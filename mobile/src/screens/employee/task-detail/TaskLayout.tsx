import type { Point } from '@waypost/domain/geo';
import type { Task } from '@waypost/domain/task';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBadge } from '../../../components/layout/OfflineBadge';
import { BackButton, StackHeader } from '../../../components/layout/ScreenHeaders';
import { SiteMap } from '../../../components/map/SiteMap';
import { useHasMap } from '../../../components/map/use-map-components';
import {
  Column,
  createThemedStyles,
  radii,
  Row,
  ScrollContent,
  sizes,
  spacing,
  Text,
} from '../../../components/ui';

/** The part of the window's height that shows the map, below the status bar. */
const MAP_HEIGHT_FRACTION = 0.22;
const TOP_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

type TaskLayoutProps = PropsWithChildren<{ task: Task; position: Point | null; footer: ReactNode }>;

/** The map scrolls away with the content, and the bar over it then turns opaque and shows the title. */
function MapLayout({ task, position, footer, children }: TaskLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const [isMapHidden, setIsMapHidden] = useState(false);

  return (
    <>
      <Row
        gap="md"
        style={[styles.topBar, { paddingTop: insets.top + spacing.sm }, isMapHidden && styles.opaqueTopBar]}
      >
        <BackButton variant="surface" />
        <Column flex>
          {isMapHidden && (
            <Text variant="cardTitle" numberOfLines={1}>
              {task.title}
            </Text>
          )}
        </Column>
        <OfflineBadge isCompact={isMapHidden} />
      </Row>
      <ScrollContent
        footer={footer}
        contentContainerStyle={styles.scrollContent}
        onScroll={({ nativeEvent }) =>
          setIsMapHidden(nativeEvent.contentOffset.y > mapHeight - TOP_BAR_HEIGHT)
        }
      >
        <SiteMap
          site={task}
          ownPosition={position}
          padding={{ top: insets.top, bottom: radii.sheet }}
          style={{ height: insets.top + mapHeight + radii.sheet }}
        />
        <Column style={styles.content}>{children}</Column>
      </ScrollContent>
    </>
  );
}

export function TaskLayout(props: TaskLayoutProps): ReactNode {
  if (useHasMap()) return <MapLayout {...props} />;
  return (
    <>
      <StackHeader title="Task" />
      <ScrollContent footer={props.footer}>{props.children}</ScrollContent>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  opaqueTopBar: { backgroundColor: colors.surface, boxShadow: `0 1px 0 ${colors.border}` },
  scrollContent: { gap: 0, paddingTop: 0, paddingHorizontal: 0 },
  content: {
    marginTop: -radii.sheet,
    paddingTop: 20,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
