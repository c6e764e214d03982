import type { User } from '@waypost/domain/user';
import type { ReactNode } from 'react';
import { useSignOut } from '../../hooks/use-sign-out';
import { selectCompany, selectUser } from '../../store/account-slice';
import { useAppSelector } from '../../store/hooks';
import {
  Avatar,
  Button,
  Column,
  IconTile,
  ListCard,
  ListRow,
  SectionHeader,
  SegmentedControl,
  type Segment,
} from '../ui';
import { useAppearance, type Appearance } from '../ui/theme/ThemeProvider';
import { useFormatter } from '../../hooks/use-formatter';

const APPEARANCE_SEGMENTS: Segment<Appearance>[] = [
  { value: 'dark', label: 'Dark', icon: 'moon' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'system', label: 'System', icon: 'phone-portrait' },
];

function getRoleLabel({ role, isAdmin }: Pick<User, 'role' | 'isAdmin'>): string {
  if (role === 'employee') return 'Field employee';
  return isAdmin ? 'Admin' : 'Dispatcher';
}

export function AccountCard(): ReactNode {
  const user = useAppSelector(selectUser);
  const company = useAppSelector(selectCompany);
  const formatter = useFormatter();
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={user.displayName} size={44} />}
        title={user.displayName}
        subtitle={user.email}
      />
      <ListRow
        leading={<IconTile name="business" />}
        title={company.name}
        subtitle={`${getRoleLabel(user)} · ${formatter.formatTimezone()}`}
      />
    </ListCard>
  );
}

export function AppearanceSection(): ReactNode {
  const { appearance, setAppearance } = useAppearance();
  return (
    <Column>
      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Appearance"
        segments={APPEARANCE_SEGMENTS}
        value={appearance}
        onChange={setAppearance}
      />
    </Column>
  );
}

export function SignOutButton(): ReactNode {
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Button
      variant="danger"
      icon="log-out-outline"
      label="Sign out"
      isLoading={isSigningOut}
      onPress={signOut}
    />
  );
}
