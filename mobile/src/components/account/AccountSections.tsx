import type { ReactNode } from 'react';
import { describeRole } from '../../format/roles';
import { useFormatter } from '../../hooks/use-formatter';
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

const APPEARANCE_SEGMENTS: Segment<Appearance>[] = [
  { value: 'dark', label: 'Dark', icon: 'moon' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'system', label: 'System', icon: 'phone-portrait' },
];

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
        subtitle={`${describeRole(user)} · ${formatter.formatTimezone()}`}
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
