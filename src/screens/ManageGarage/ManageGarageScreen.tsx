import type { OperatedGarage } from '@liftlane/core/api/garages';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Confirmation';
import { GarageHeading } from '../../components/GarageHeading';
import { Loaded } from '../../components/Loaded';
import { Menu, MenuRow } from '../../components/Menu';
import { Notice } from '../../components/Notice';
import { ScrollFrame } from '../../components/ScrollFrame';
import { Section } from '../../components/Section';
import { useLivePolling } from '../../hooks/useLivePolling';
import type { ScreenProps } from '../../navigation/routes';
import {
  useEditGarageMutation,
  useOperatedGarageQuery,
} from '../../services/operatedGarages';
import { PhotoStrip } from './PhotoStrip';

export function ManageGarageScreen({
  route,
}: ScreenProps<'ManageGarage'>): ReactElement {
  const { t } = useTranslation();
  const query = useOperatedGarageQuery(route.params.garageId, useLivePolling());
  return (
    <ScrollFrame title={t('admin.manageTitle')}>
      <Loaded query={query}>{garage => <GaragePage garage={garage} />}</Loaded>
    </ScrollFrame>
  );
}

function GaragePage({ garage }: { garage: OperatedGarage }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const [editGarage] = useEditGarageMutation();
  const { id: garageId, counts } = garage;
  const change = garage.active ? 'deactivate' : 'reactivate';

  function askToSwitch(): void {
    confirm({
      title: t(`admin.${change}.title`),
      consequence: t(`admin.${change}.consequence`),
      confirmLabel: t(`admin.${change}.confirm`),
      onConfirm: () =>
        editGarage({ id: garageId, active: !garage.active }).unwrap(),
    });
  }

  return (
    <>
      <GarageHeading garage={garage} />
      {(counts.entryGates === 0 || counts.exitGates === 0) && (
        <Notice
          tone="caution"
          text={t('gates.needBoth')}
          action={{
            label: t('gates.setUp'),
            onPress: () => navigate('Gates', { garageId }),
          }}
        />
      )}

      <Section title={t('desk.title')}>
        <Menu>
          <MenuRow
            icon="car-sport-outline"
            label={t('desk.view.parked')}
            detail={t('admin.parked', { count: counts.parked })}
            onPress={() => navigate('Desk', { garageId, view: 'parked' })}
          />
          <MenuRow
            icon="warning-outline"
            label={t('desk.view.attention')}
            detail={t('admin.stays', { count: counts.needAttention })}
            onPress={() => navigate('Desk', { garageId, view: 'attention' })}
          />
          <MenuRow
            icon="lock-open-outline"
            label={t('openGate.title')}
            onPress={() => navigate('OpenGate', { garageId })}
          />
          <MenuRow
            icon="bar-chart-outline"
            label={t('takings.title')}
            onPress={() => navigate('Takings', { garage })}
          />
          <MenuRow
            icon="reader-outline"
            label={t('log.title')}
            onPress={() => navigate('DeskLog', { garageId })}
          />
        </Menu>
      </Section>

      <Section title={t('admin.setUp')}>
        <Menu>
          <MenuRow
            icon="create-outline"
            label={t('garageForm.title')}
            onPress={() => navigate('GarageForm', { garage })}
          />
          <MenuRow
            icon="time-outline"
            label={t('hours.title')}
            onPress={() => navigate('HoursForm', { garage })}
          />
          <MenuRow
            icon="pricetags-outline"
            label={t('rates.title')}
            onPress={() => navigate('RatesForm', { garage })}
          />
          <MenuRow
            icon="qr-code-outline"
            label={t('gates.title')}
            onPress={() => navigate('Gates', { garageId })}
          />
          <MenuRow
            icon="people-outline"
            label={t('team.title')}
            onPress={() => navigate('Team', { garageId })}
          />
        </Menu>
      </Section>

      <Section title={t('photos.title')}>
        <PhotoStrip garage={garage} />
      </Section>
      <Button
        look="outlined"
        label={t(`admin.${change}.button`)}
        onPress={askToSwitch}
      />
    </>
  );
}
