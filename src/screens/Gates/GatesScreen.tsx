import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { ScrollFrame } from '../../components/ScrollFrame';
import { useLivePolling } from '../../hooks/useLivePolling';
import type { ScreenProps } from '../../navigation/routes';
import { useGatesQuery } from '../../services/gates';
import { GateCard } from './GateCard';

export function GatesScreen({
  navigation,
  route,
}: ScreenProps<'Gates'>): ReactElement {
  const { t } = useTranslation();
  const query = useGatesQuery(route.params.garageId, useLivePolling());
  return (
    <ScrollFrame
      title={t('gates.title')}
      footer={
        <Button
          label={t('gates.add')}
          onPress={() => navigation.navigate('GateForm', route.params)}
        />
      }
    >
      <Loaded query={query}>
        {gates =>
          gates.length === 0 ? (
            <Blank
              icon="qr-code-outline"
              title={t('gates.none')}
              hint={t('gates.needBoth')}
            />
          ) : (
            gates.map(gate => <GateCard key={gate.id} gate={gate} />)
          )
        }
      </Loaded>
    </ScrollFrame>
  );
}
