import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { selectUser } from '../../store/account-slice';
import { useAppSelector } from '../../store/hooks';
import {
  addOpacity,
  Avatar,
  createThemedStyles,
  Header,
  IconButton,
  Touchable,
  type HeaderProps,
} from '../ui';
import { HeaderStatusBar } from './HeaderStatusBar';
import { OfflineBadge } from './OfflineBadge';

/** `actions` are IconButtons of the `header` variant. `children` go below the title. */
type ScreenHeaderProps = PropsWithChildren<
  Pick<HeaderProps, 'title' | 'subtitle' | 'leading'> & { actions?: ReactNode }
>;

function ScreenHeader({
  actions,
  ...props
}: ScreenHeaderProps & Pick<HeaderProps, 'titleVariant'>): ReactNode {
  return (
    <>
      <HeaderStatusBar />
      <Header
        {...props}
        trailing={
          <>
            <OfflineBadge isCompact={Boolean(actions)} />
            {actions}
          </>
        }
      />
    </>
  );
}

/** The border separates the avatar from the header gradient, which can have the same colour. */
export function HeaderAvatar({ name }: { name: string }): ReactNode {
  return <Avatar name={name} size={46} style={useStyles().avatar} />;
}

function AccountButton(): ReactNode {
  const navigation = useNavigation();
  const user = useAppSelector(selectUser);

  function openAccount(): void {
    if (user.role === 'employee') navigation.navigate('EmployeeTabs', { screen: 'Profile' });
    else navigation.navigate('Account');
  }

  return (
    <Touchable label="Your account" onPress={openAccount}>
      <HeaderAvatar name={user.displayName} />
    </Touchable>
  );
}

export function BackButton({ variant = 'header' }: { variant?: 'header' | 'surface' }): ReactNode {
  const navigation = useNavigation();
  return <IconButton variant={variant} icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />;
}

/** The header of a tab, with the user's avatar. */
export function TabHeader(props: ScreenHeaderProps): ReactNode {
  return <ScreenHeader titleVariant="screenTitle" leading={<AccountButton />} {...props} />;
}

/** The header of a screen that opens over the tabs, with a back button. */
export function StackHeader(props: ScreenHeaderProps): ReactNode {
  return <ScreenHeader titleVariant="detailTitle" leading={<BackButton />} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  avatar: { borderWidth: 2, borderColor: addOpacity(colors.onHeader, 0.6) },
}));
