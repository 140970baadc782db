import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirmation';
import { Loaded } from '../../components/Loaded';
import { Menu, MenuRow } from '../../components/Menu';
import { ScrollFrame } from '../../components/ScrollFrame';
import { Section } from '../../components/Section';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { signOut, useMeQuery } from '../../services/accounts';
import { useCardsQuery } from '../../services/cards';
import { useVehiclesQuery } from '../../services/vehicles';
import { describeVehicle } from '../../utils/describeVehicle';
import { AccountMenu } from './AccountMenu';
import { Identity } from './Identity';

export function ProfileTab(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const me = useMeQuery();
  const vehicles = useVehiclesQuery();
  const cards = useCardsQuery();
  // A rental may have deleted itself, or the user been made an operator.
  useRefreshOnFocus(vehicles);
  useRefreshOnFocus(me);

  function askToSignOut(): void {
    confirm({
      title: t('profile.signOutTitle'),
      consequence: t('profile.signOutConsequence'),
      confirmLabel: t('profile.signOut'),
      onConfirm: () => dispatch(signOut()),
    });
  }

  return (
    <ScrollFrame title={t('tabs.Profile')}>
      {me.data && <Identity user={me.data} />}

      <Section title={t('profile.vehicles')}>
        <Loaded query={vehicles} skeletonCards={1}>
          {items => (
            <Menu>
              {items.map(vehicle => (
                <MenuRow
                  key={vehicle.id}
                  icon="car-outline"
                  label={vehicle.plate}
                  detail={describeVehicle(t, vehicle)}
                  onPress={() => navigate('VehicleForm', { vehicle })}
                />
              ))}
              <MenuRow
                icon="add"
                label={t('vehicle.add')}
                onPress={() => navigate('VehicleForm', {})}
              />
            </Menu>
          )}
        </Loaded>
      </Section>

      <Section title={t('cards.title')}>
        <Loaded query={cards} skeletonCards={1}>
          {items => (
            <Menu>
              {items.map(card => (
                <MenuRow
                  key={card.id}
                  icon="card-outline"
                  label={card.label}
                  detail={card.isDefault ? t('cards.default') : undefined}
                  onPress={() => navigate('Cards')}
                />
              ))}
              <MenuRow
                icon="add"
                label={t('cards.add')}
                onPress={() => navigate('AddCard')}
              />
            </Menu>
          )}
        </Loaded>
      </Section>

      <Section title={t('profile.account')}>
        <Loaded query={me} skeletonCards={1}>
          {user => <AccountMenu user={user} />}
        </Loaded>
      </Section>

      <Button
        look="outlined"
        icon="log-out-outline"
        label={t('profile.signOut')}
        onPress={askToSignOut}
      />
      <Button
        look="plain"
        label={t('deletion.title')}
        onPress={() => navigate('DeleteAccount')}
      />
    </ScrollFrame>
  );
}
