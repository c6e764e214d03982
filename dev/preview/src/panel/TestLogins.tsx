import type { PanelState } from '@waypost/dev-server/panel-state';
import {
  Card,
  Column,
  Divider,
  Row,
  SectionHeader,
  Text,
  Touchable,
  type TextVariant,
} from '@waypost/mobile/components/ui';
import type { ReactNode } from 'react';

function CopyRow({
  text,
  description,
  variant,
}: {
  text: string;
  description: string;
  variant: TextVariant;
}): ReactNode {
  return (
    <Touchable label={`Copy ${text}`} onPress={() => void navigator.clipboard.writeText(text)}>
      <Row justify="space-between">
        <Text variant={variant} color="accent">
          {text}
        </Text>
        <Text variant="secondary">{description}</Text>
      </Row>
    </Touchable>
  );
}

export function TestLogins({ logins, lastCode }: Pick<PanelState, 'logins' | 'lastCode'>): ReactNode {
  return (
    <>
      <SectionHeader title="Test logins" trailing={<Text variant="secondary">Click to copy</Text>} />
      <Card>
        <CopyRow variant="screenTitle" text={lastCode ?? '––––––'} description="Last sign-in code" />
        <Divider />
        <Column gap="sm">
          {logins.map(({ email, description }) => (
            <CopyRow key={email} variant="secondaryStrong" text={email} description={description} />
          ))}
        </Column>
      </Card>
    </>
  );
}
