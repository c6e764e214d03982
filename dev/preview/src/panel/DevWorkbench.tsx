import { darkColors, Row, spacing } from '@waypost/mobile/components/ui';
import { useAppFonts } from '@waypost/mobile/hooks/use-app-fonts';
import type { CSSProperties, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { FakeDevice } from '../fake-device';
import { DeviceControls } from './DeviceControls';
import { TestLogins } from './TestLogins';
import { usePanelState } from './use-panel-state';

const PHONE_FRAME_STYLE: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 48px)',
  flexShrink: 0,
  border: `8px solid ${darkColors.raisedSurface}`,
  borderRadius: 36,
};

interface DevWorkbenchProps {
  apiUrl: string;
  device: FakeDevice;
}

/** The app in a phone-sized frame, beside the dev panel. */
export function DevWorkbench({ apiUrl, device }: DevWorkbenchProps): ReactNode {
  const areFontsReady = useAppFonts();
  const panelState = usePanelState(apiUrl);
  if (!areFontsReady) return null;
  return (
    <Row flex gap="xxl" justify="center" style={styles.page}>
      <iframe title="Waypost" src={location.href} style={PHONE_FRAME_STYLE} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
        <TestLogins logins={panelState.logins} lastCode={panelState.lastCode} />
        <DeviceControls device={device} nextTask={panelState.nextTask} />
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: darkColors.background },
  panel: { flexGrow: 0, width: 360, maxHeight: '100%' },
  panelContent: { gap: spacing.md, paddingVertical: spacing.xl },
});
