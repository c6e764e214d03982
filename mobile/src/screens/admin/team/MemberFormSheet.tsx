import { MAX_EMAIL_LENGTH, MAX_NAME_LENGTH } from '@waypost/domain/limits';
import { userSchema, type Role, type TeamMember } from '@waypost/domain/user';
import { useState, type ReactNode } from 'react';
import { useController, useForm, type Control, type Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { describeError } from '../../../api/describe-error';
import { getErrorCode } from '../../../api/request-errors';
import {
  Banner,
  Button,
  ControlledTextField,
  Field,
  SegmentedControl,
  Sheet,
  SwitchRow,
  type SheetProps,
} from '../../../components/ui';
import { ROLE_LABELS } from '../../../format/roles';
import { pickChangedValues } from '../../../forms/changed-values';
import { convertToResolverResult } from '../../../forms/resolvers';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { OpenTasksBanner } from './OpenTasksBanner';

const memberInputsSchema = userSchema.pick({ displayName: true, email: true, role: true, isAdmin: true });
export type MemberInputs = z.infer<typeof memberInputsSchema>;

const resolveMemberInputs: Resolver<MemberInputs> = (inputs) =>
  convertToResolverResult(
    memberInputsSchema.safeParse({ ...inputs, isAdmin: inputs.isAdmin && inputs.role === 'dispatcher' }),
    { displayName: 'Enter a name', email: 'Enter an e-mail address, like name@company.com' },
  );

const EMPTY_INPUTS: MemberInputs = { displayName: '', email: '', role: 'employee', isAdmin: false };

const ROLE_SEGMENTS = (['employee', 'dispatcher'] as const).map((role) => ({
  value: role,
  label: ROLE_LABELS[role],
}));

const ROLE_HINTS: Record<Role, string> = {
  employee: 'Gets tasks and checks in at sites.',
  dispatcher: 'Plans tasks, and sees the map and the reports.',
};

function RoleFields({ control, member }: { control: Control<MemberInputs>; member?: TeamMember }): ReactNode {
  const role = useController({ control, name: 'role' }).field;
  const isAdmin = useController({ control, name: 'isAdmin' }).field;
  return (
    <>
      <Field label="Role" hint={ROLE_HINTS[role.value]}>
        <SegmentedControl label="Role" segments={ROLE_SEGMENTS} value={role.value} onChange={role.onChange} />
      </Field>
      {role.value === 'dispatcher' && (
        <>
          {member && <OpenTasksBanner member={member} />}
          <SwitchRow
            title="Admin"
            subtitle="Also manages the team and the templates"
            value={isAdmin.value}
            onChange={isAdmin.onChange}
          />
        </>
      )}
    </>
  );
}

interface MemberFormSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  /** Absent for an invitation. */
  member?: TeamMember;
  isLastAdmin?: boolean;
  submitLabel: string;
  /** When this rejects, the sheet shows why and keeps the input. */
  onSubmit: (inputs: MemberInputs, changedInputs: Partial<MemberInputs>) => Promise<void>;
}

export function MemberFormSheet({
  member,
  isLastAdmin,
  submitLabel,
  onSubmit,
  ...sheetProps
}: MemberFormSheetProps): ReactNode {
  const { displayName, email, role, isAdmin } = member ?? EMPTY_INPUTS;
  const [defaultValues] = useState({ displayName, email, role, isAdmin });
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    defaultValues,
    resolver: resolveMemberInputs,
  });

  const submission = useAsyncAction(async (inputs: MemberInputs) => {
    try {
      await onSubmit(inputs, pickChangedValues(defaultValues, inputs));
    } catch (error) {
      if (getErrorCode(error) !== 'email_in_use') throw error;
      setError('email', { message: describeError(error) }, { shouldFocus: true });
    }
  });

  return (
    <Sheet
      {...sheetProps}
      hasUnsavedInput={formState.isDirty}
      footer={
        <>
          {submission.errorMessage ? <Banner severity="error" message={submission.errorMessage} /> : null}
          <Button
            label={submitLabel}
            isLoading={submission.isRunning}
            onPress={() => void handleSubmit(submission.run)()}
          />
        </>
      }
    >
      <ControlledTextField
        control={control}
        name="displayName"
        label="Name"
        placeholder="First and last name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <ControlledTextField
        control={control}
        name="email"
        label="Work e-mail"
        placeholder="name@company.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_EMAIL_LENGTH}
      />
      {isLastAdmin ? (
        <Banner
          severity="info"
          message="You are the only admin. To change your role, make someone else an admin first."
        />
      ) : (
        <RoleFields control={control} member={member} />
      )}
    </Sheet>
  );
}
