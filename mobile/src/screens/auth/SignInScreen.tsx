import type { VerifyResponse } from '@waypost/domain/auth';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ApiClient } from '../../api/api-client';
import { CityIllustration } from '../../components/brand/CityIllustration';
import { Logo } from '../../components/brand/Logo';
import { Card, Column, radii, Screen, ScrollContent, spacing, Text } from '../../components/ui';
import { useBackButton } from '../../hooks/use-back-button';
import { useServices } from '../../services/services-context';
import { useSessionManager } from '../../session/session-context';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SessionEndBanner, type SessionEndBannerProps } from './SessionEndBanner';

const CONTENT_HEIGHT = 600;
/** Keeps the button below the focused input above the keyboard too. */
const KEYBOARD_OFFSET = 130;

export function SignInScreen(bannerProps: SessionEndBannerProps): ReactNode {
  const api = new ApiClient(useServices());
  const sessionManager = useSessionManager();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const returnToEmailStep = (): void => setIsCodeSent(false);
  useBackButton(isCodeSent ? returnToEmailStep : null);

  async function requestCode(enteredEmail: string): Promise<void> {
    await api.sendRequest({ method: 'POST', url: '/auth/code', data: { email: enteredEmail } });
    setEmail(enteredEmail);
    setIsCodeSent(true);
  }

  async function verifyCode(code: string): Promise<void> {
    const response = await api.fetchJson<VerifyResponse>({
      method: 'POST',
      url: '/auth/verify',
      data: { email, code },
    });
    await sessionManager.signIn(response);
  }

  return (
    <Screen>
      <View style={styles.illustration}>
        <CityIllustration hasRoute />
      </View>
      <ScrollContent
        bottomOffset={KEYBOARD_OFFSET}
        contentContainerStyle={{
          paddingTop: insets.top + Math.max(spacing.lg, (height - CONTENT_HEIGHT) / 2),
        }}
      >
        <Column gap="lg" style={styles.brand}>
          <Logo />
          <Column gap="xxs">
            <Text role="heading" variant="display">
              Waypost
            </Text>
            <Text color="secondaryText">Every visit, on the map and on time.</Text>
          </Column>
        </Column>
        {!isCodeSent && <SessionEndBanner {...bannerProps} />}
        <Card style={styles.card}>
          {isCodeSent ? (
            <CodeStep
              email={email}
              onSubmit={verifyCode}
              onResend={() => requestCode(email)}
              onChangeEmail={returnToEmailStep}
            />
          ) : (
            <EmailStep initialEmail={email} onSubmit={requestCode} />
          )}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', top: 0, left: 0, right: 0, height: 400 },
  brand: { padding: spacing.sm },
  card: { gap: spacing.lg, padding: 20, borderRadius: radii.tabBar },
});
