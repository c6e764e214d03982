import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../../hooks/use-back-button';
import { Button } from '../Button';
import { Card } from '../Card';
import { FadeIn } from '../FadeIn';
import { Column } from '../Layout';
import { Text } from '../Text';
import { radii, spacing } from '../theme/tokens';
import { Backdrop } from './Backdrop';
import type { OpenDialog } from './overlay-context';

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  resolve,
}: OpenDialog): ReactNode {
  const cancelDialog = (): void => resolve(false);
  useBackButton(cancelDialog);

  return (
    <View style={[StyleSheet.absoluteFill, styles.container]}>
      <Backdrop onPress={cancelDialog} />
      <FadeIn offsetY={12}>
        <Card role="alertdialog" aria-modal aria-label={title} style={styles.card}>
          <Column gap="sm">
            <Text role="heading" variant="detailTitle">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </Column>
          <Column gap="sm">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => resolve(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={cancelDialog} />
          </Column>
        </Card>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', padding: spacing.xl },
  card: { gap: spacing.xl, padding: spacing.xl, borderRadius: radii.sheet },
});
