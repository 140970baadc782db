import type { Gate } from '@liftlane/core/api/gates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Chip } from '../../components/Chip';
import { useConfirm } from '../../components/Confirmation';
import { Fact } from '../../components/Fact';
import { Pair } from '../../components/Pair';
import { Pill } from '../../components/Pill';
import { useToast } from '../../hooks/useToast';
import { useOpenByHandMutation } from '../../services/desk';
import { useRotateGateCodeMutation } from '../../services/gates';

export function GateCard({ gate }: { gate: Gate }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const toast = useToast();
  const confirm = useConfirm();
  const [openByHand] = useOpenByHandMutation();
  const [rotateCode] = useRotateGateCodeMutation();
  const { id, name, direction, online } = gate;

  function showSign(): void {
    navigate('Document', {
      title: t('gates.signTitle'),
      path: `/admin/gates/${id}/sign.pdf`,
      fileName: `Liftlane-${direction}-sign.pdf`,
    });
  }

  function askToTest(): void {
    confirm({
      title: t('gates.testTitle', { name }),
      consequence: t('gates.testConsequence'),
      confirmLabel: t('gate.open'),
      async onConfirm() {
        await openByHand({
          gateId: id,
          reason: t('gates.testReason'),
        }).unwrap();
        toast.success(t('openGate.opened'));
      },
    });
  }

  function askToRotate(): void {
    confirm({
      title: t('gates.rotateTitle', { name }),
      consequence: t('gates.rotateConsequence'),
      confirmLabel: t('gates.rotateConfirm'),
      onConfirm: () => rotateCode(id).unwrap().then(showSign),
    });
  }

  return (
    <Card>
      <CardHeading icon={direction === 'entry' ? 'enter' : 'exit'} title={name}>
        {gate.active ? (
          <Pill
            tone={online ? 'good' : 'failure'}
            label={t(online ? 'gates.online' : 'gates.offline')}
          />
        ) : (
          <Pill tone="neutral" label={t('admin.inactive')} />
        )}
      </CardHeading>
      <Fact
        icon="car-outline"
        text={t(
          gate.hasVehicleSensor ? 'gates.withSensor' : 'gates.withoutSensor',
          { direction: t(`gates.direction.${direction}`) },
        )}
      />
      <Fact
        icon="hardware-chip-outline"
        text={t('gates.relay', { controllerId: gate.controllerId })}
      />
      <Pair>
        <Chip icon="print-outline" label={t('gates.sign')} onPress={showSign} />
        <Chip
          icon="lock-open-outline"
          label={t('gates.test')}
          onPress={askToTest}
        />
      </Pair>
      <Pair>
        <Chip
          icon="create-outline"
          label={t('common.edit')}
          onPress={() =>
            navigate('GateForm', { garageId: gate.garageId, gate })
          }
        />
        <Chip icon="refresh" label={t('gates.rotate')} onPress={askToRotate} />
      </Pair>
    </Card>
  );
}
