import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BACKGROUND_OPTION_LABEL } from '../../../components/location/location-problems';
import {
  Button,
  Column,
  IconTile,
  Row,
  Screen,
  ScrollContent,
  spacing,
  Text,
  type ColorName,
  type IconName,
} from '../../../components/ui';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useServices } from '../../../services/services-context';
import { PositionIllustration } from './PositionIllustration';

const DISCLOSURES: { icon: IconName; color: ColorName; title: string; message: string }[] = [
  {
    icon: 'time',
    color: 'accent',
    title: 'Only during your shift',
    message:
      'Dispatchers see your position and route, even when the app is closed. It stops when your shift ends.',
  },
  {
    icon: 'checkmark-done',
    color: 'success',
    title: 'Check in with one tap',
    message: 'Your position confirms that you arrived.',
  },
  {
    icon: 'battery-half',
    color: 'warning',
    title: 'Uses more battery',
    message: 'A long shift can drain it considerably. Keep a charger with you.',
  },
];

export function LocationConsentScreen({ onAnswer }: { onAnswer: () => void }): ReactNode {
  const { location, shiftTracker } = useServices();
  const permissionRequest = useAsyncAction(async () => {
    await location.requestPermissions();
    await shiftTracker.refreshAccess();
    onAnswer();
  });

  const footer = (
    <>
      <Text variant="secondary" align="center" color={permissionRequest.errorMessage ? 'error' : undefined}>
        {permissionRequest.errorMessage ?? `Allow location, then choose ${BACKGROUND_OPTION_LABEL}.`}
      </Text>
      <Row gap="md">
        <Button flex variant="secondary" label="Not now" onPress={onAnswer} />
        <Button
          flex
          label="Continue"
          isLoading={permissionRequest.isRunning}
          onPress={permissionRequest.run}
        />
      </Row>
    </>
  );

  return (
    <Screen>
      <ScrollContent footer={footer} contentContainerStyle={styles.content}>
        <PositionIllustration />
        <Column gap="lg" style={styles.text}>
          <Text role="heading" variant="screenTitle" style={styles.title}>
            Share your location while you work
          </Text>
          {DISCLOSURES.map(({ icon, color, title, message }) => (
            <Row key={title} gap="md" align="flex-start">
              <IconTile name={icon} color={color} />
              <Column flex gap="xxs">
                <Text variant="cardTitle">{title}</Text>
                <Text color="secondaryText">{message}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.none, padding: spacing.none },
  title: { maxWidth: '85%' },
  text: { paddingHorizontal: spacing.xl },
});
