import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_TTL_MINUTES } from '@waypost/domain/auth';
import { useState, type ReactNode } from 'react';
import { Button, CodeInput, Column, ErrorText, playHaptic, Row, Text } from '../../components/ui';
import { useAsyncAction } from '../../hooks/use-async-action';
import { ResendCodeButton } from './ResendCodeButton';

interface CodeStepProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onSubmit, onResend, onChangeEmail }: CodeStepProps): ReactNode {
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const submission = useAsyncAction(onSubmit, (message) => {
    playHaptic('error');
    setErrorMessage(message);
  });

  function changeCode(digits: string): void {
    if (digits === code) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH) submission.run(digits);
  }

  function submitCode(): void {
    if (code.length === SIGN_IN_CODE_LENGTH) submission.run(code);
    else setErrorMessage(`Enter all ${SIGN_IN_CODE_LENGTH} digits`);
  }

  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="detailTitle">
          Enter your code
        </Text>
        <Text color="secondaryText">
          If {email} is on a team, we sent it a code. It works for {SIGN_IN_CODE_TTL_MINUTES} minutes.
        </Text>
      </Column>
      <Column gap="sm">
        <CodeInput
          label="Sign-in code"
          length={SIGN_IN_CODE_LENGTH}
          value={code}
          onChange={changeCode}
          isInvalid={errorMessage !== undefined}
        />
        <ErrorText message={errorMessage} />
      </Column>
      <Column gap="xs">
        <Button label="Sign in" isLoading={submission.isRunning} onPress={submitCode} />
        <Row justify="space-between" wrap>
          <Button variant="link" label="Change e-mail" onPress={onChangeEmail} />
          <ResendCodeButton onResend={() => onResend().then(() => changeCode(''))} />
        </Row>
      </Column>
    </>
  );
}
