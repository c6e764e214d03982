import { emailSchema } from '@waypost/domain/primitives';
import { useState, type ReactNode } from 'react';
import { Button, Column, Text, TextField } from '../../components/ui';
import { useAsyncAction } from '../../hooks/use-async-action';

interface EmailStepProps {
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function EmailStep({ initialEmail, onSubmit }: EmailStepProps): ReactNode {
  const [text, setText] = useState(initialEmail);
  const [isInvalid, setIsInvalid] = useState(false);
  const submission = useAsyncAction(onSubmit);

  function submitEmail(): void {
    const email = emailSchema.safeParse(text);
    setIsInvalid(!email.success);
    if (email.success) submission.run(email.data);
  }

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="detailTitle">
          Sign in
        </Text>
        <Text color="secondaryText">We will e-mail you a one-time code.</Text>
      </Column>
      <TextField
        label="Work e-mail"
        icon="mail-outline"
        placeholder="name@company.com"
        value={text}
        onChangeText={(nextText) => {
          setText(nextText);
          setIsInvalid(false);
        }}
        onSubmitEditing={submitEmail}
        error={isInvalid ? 'Enter an e-mail address, like name@company.com' : submission.errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="Send code" isLoading={submission.isRunning} onPress={submitEmail} />
    </>
  );
}
