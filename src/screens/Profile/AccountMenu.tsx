import type { User } from '@liftlane/core/api/accounts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '../../components/Fact';
import { Menu, MenuRow } from '../../components/Menu';
import { formatPhone } from '../../utils/formatPhone';

export function AccountMenu({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { name, email } = user;
  return (
    <>
      <Menu>
        <MenuRow
          icon="person-outline"
          label={t('profile.nameAndPhone')}
          onPress={() =>
            navigate('EditAccount', { name, phone: formatPhone(user.phone) })
          }
        />
        {!user.emailConfirmed && (
          <MenuRow
            icon="mail-outline"
            label={t('receipts.title')}
            detail={t('receipts.off')}
            onPress={() => navigate('ConfirmEmail', { email })}
          />
        )}
        <MenuRow
          icon="key-outline"
          label={t('newPassword.title')}
          onPress={() => navigate('NewPassword')}
        />
        <MenuRow
          icon="information-circle-outline"
          label={t('about.title')}
          onPress={() => navigate('About')}
        />
      </Menu>
      {user.emailConfirmed && (
        <Fact icon="mail-outline" text={t('receipts.on')} />
      )}
    </>
  );
}
