import { manualOpeningSchema } from '@liftlane/core/api/desk';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Blank } from '../../components/Blank';
import { ChoiceField } from '../../components/form/ChoiceField';
import { ReasonField } from '../../components/form/fields';
import { FormFrame } from '../../components/form/FormFrame';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useOpenByHandMutation } from '../../services/desk';
import { useGatesQuery } from '../../services/gates';

export function OpenGateScreen({
  navigation,
  route,
}: ScreenProps<'OpenGate'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { garageId, stay } = route.params;
  const query = useGatesQuery(garageId);
  const [openByHand] = useOpenByHandMutation();
  const form = useApiForm({
    schema: manualOpeningSchema.extend({
      gateId: z.string().min(1, t('openGate.choose')),
    }),
    defaultValues: { gateId: '', reason: '', sessionId: stay?.id },
    async save(opening) {
      await openByHand(opening).unwrap();
      toast.success(t('openGate.opened'));
      navigation.goBack();
    },
  });

  return (
    <FormFrame
      form={form}
      title={t('openGate.title')}
      submitLabel={t('gate.open')}
    >
      {stay && (
        <Notice
          tone="info"
          text={t('openGate.forStay', { plate: stay.plate })}
        />
      )}
      <Loaded query={query} skeletonCards={2}>
        {gates =>
          gates.length === 0 ? (
            <Blank icon="qr-code-outline" title={t('gates.none')} />
          ) : (
            <ChoiceField
              name="gateId"
              label={t('openGate.gate')}
              options={gates.map(({ id, name, direction, online }) => ({
                value: id,
                icon: direction === 'entry' ? 'enter' : 'exit',
                title: name,
                detail: t(
                  online ? `gates.direction.${direction}` : 'gates.offline',
                ),
              }))}
            />
          )
        }
      </Loaded>
      <ReasonField />
    </FormFrame>
  );
}
