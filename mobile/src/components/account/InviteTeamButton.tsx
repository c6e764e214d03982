import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { selectUser } from '../../store/account-slice';
import { useAppSelector } from '../../store/hooks';
import { Button, type ButtonProps } from '../ui';

/** Opens the invitation form on the Team tab. Only an admin sees it. */
export function InviteTeamButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const navigation = useNavigation();
  const { isAdmin } = useAppSelector(selectUser);

  function openInvitation(): void {
    navigation.navigate('DispatcherTabs', { screen: 'Team', params: { isInviting: true } }, { pop: true });
  }

  return isAdmin && <Button variant={variant} label="Invite your team" onPress={openInvitation} />;
}
