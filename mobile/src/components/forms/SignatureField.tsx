import { useState, type ReactNode } from 'react';
import { AddButton } from '../media/AddButton';
import { Button, Column, Field, Row, Sheet, useOverlay, type FieldProps } from '../ui';
import { SignatureImage } from './SignatureImage';
import { SignaturePad } from './SignaturePad';

interface SignatureSheetProps {
  title: string;
  onSave: (path: string) => void;
  onClose: () => void;
}

function SignatureSheet({ title, onSave, onClose }: SignatureSheetProps): ReactNode {
  const [path, setPath] = useState('');
  const isEmpty = path === '';
  return (
    <Sheet
      title={title}
      subtitle="Sign in the box with your finger"
      hasUnsavedInput={!isEmpty}
      onClose={onClose}
      footer={
        <Row>
          <Button label="Clear" variant="secondary" isDisabled={isEmpty} onPress={() => setPath('')} />
          <Button flex label="Save signature" isDisabled={isEmpty} onPress={() => onSave(path)} />
        </Row>
      }
    >
      <SignaturePad path={path} onChange={setPath} />
    </Sheet>
  );
}

interface SignatureFieldProps extends FieldProps {
  path: string;
  onChange: (path: string) => void;
}

/** Signing happens in a sheet, so that a stroke cannot scroll the form and scrolling cannot add a stroke. */
export function SignatureField({ path, onChange, ...fieldProps }: SignatureFieldProps): ReactNode {
  const { requestConfirmation } = useOverlay();
  const [isSigning, setIsSigning] = useState(false);

  function saveSignature(signedPath: string): void {
    onChange(signedPath);
    setIsSigning(false);
  }

  async function removeSignature(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this signature?',
      message: 'The person would have to sign again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onChange('');
  }

  return (
    <Field {...fieldProps}>
      {path === '' ? (
        <AddButton
          icon="pencil"
          label="Add signature"
          isInvalid={Boolean(fieldProps.error)}
          onPress={() => setIsSigning(true)}
        />
      ) : (
        <Row gap="lg">
          <Column flex>
            <SignatureImage path={path} />
          </Column>
          <Column gap="none" align="flex-start">
            <Button variant="link" icon="pencil" label="Sign again" onPress={() => setIsSigning(true)} />
            <Button
              variant="link"
              icon="trash-outline"
              label="Remove"
              accessibilityLabel="Remove signature"
              onPress={() => void removeSignature()}
            />
          </Column>
        </Row>
      )}
      {isSigning && (
        <SignatureSheet title={fieldProps.label} onSave={saveSignature} onClose={() => setIsSigning(false)} />
      )}
    </Field>
  );
}
