import type { ReactNode } from 'react';
import { AccountCard, AppearanceSection, SignOutButton } from '../../components/account/AccountSections';
import { StackHeader } from '../../components/layout/ScreenHeaders';
import { Screen, ScrollContent } from '../../components/ui';

export function AccountScreen(): ReactNode {
  return (
    <Screen>
      <StackHeader title="Your account" />
      <ScrollContent footer={<SignOutButton />}>
        <AccountCard />
        <AppearanceSection />
      </ScrollContent>
    </Screen>
  );
}
