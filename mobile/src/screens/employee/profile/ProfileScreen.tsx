import type { ReactNode } from 'react';
import { AccountCard, AppearanceSection, SignOutButton } from '../../../components/account/AccountSections';
import { TabHeader } from '../../../components/layout/ScreenHeaders';
import { Column, Screen, ScrollContent, SectionHeader } from '../../../components/ui';
import { selectUser } from '../../../store/account-slice';
import { useAppSelector } from '../../../store/hooks';
import { ShiftCard } from './ShiftCard';
import { TrackingSection } from './TrackingSection';

export function ProfileScreen(): ReactNode {
  const { displayName } = useAppSelector(selectUser);
  return (
    <Screen>
      <TabHeader title="Profile" subtitle={displayName} />
      <ScrollContent>
        <ShiftCard />
        <TrackingSection />
        <AppearanceSection />
        <Column>
          <SectionHeader title="Account" />
          <AccountCard />
        </Column>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  );
}
