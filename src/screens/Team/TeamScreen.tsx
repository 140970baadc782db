import { emailSchema } from '@liftlane/core/api/accounts';
import type { TeamMember } from '@liftlane/core/api/garages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/Confirmation';
import { EmailField } from '../../components/form/fields';
import { FormFrame } from '../../components/form/FormFrame';
import { Hint } from '../../components/Hint';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { Fill, Row } from '../../components/Row';
import { useApiForm } from '../../hooks/useApiForm';
import type { ScreenProps } from '../../navigation/routes';
import { useMeQuery } from '../../services/accounts';
import {
  useAddTeamMemberMutation,
  useRemoveTeamMemberMutation,
  useTeamQuery,
} from '../../services/team';

export function TeamScreen({
  navigation,
  route,
}: ScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const { garageId } = route.params;
  const confirm = useConfirm();
  const { data: me } = useMeQuery();
  const team = useTeamQuery(garageId);
  const [addMember] = useAddTeamMemberMutation();
  const [removeMember] = useRemoveTeamMemberMutation();
  const form = useApiForm({
    schema: z.object({ email: emailSchema }),
    defaultValues: { email: '' },
    async save({ email }) {
      await addMember({ garageId, email }).unwrap();
      form.setValue('email', '');
    },
  });

  function askToRemove({ id, name }: TeamMember): void {
    confirm({
      title: t('common.removeTitle', { name }),
      consequence: t('team.removeConsequence'),
      confirmLabel: t('common.remove'),
      async onConfirm() {
        await removeMember({ garageId, userId: id }).unwrap();
        if (id === me?.id) {
          navigation.popToTop();
        }
      },
    });
  }

  return (
    <FormFrame form={form} title={t('team.title')} submitLabel={t('team.add')}>
      <Loaded query={team} skeletonCards={1}>
        {members =>
          members.map(member => (
            <Card key={member.id}>
              <Row>
                <Fill>
                  <AppText variant="strong">{member.name}</AppText>
                  <Hint>{member.email}</Hint>
                </Fill>
                <IconButton
                  icon="person-remove-outline"
                  label={t('team.remove', { name: member.name })}
                  onPress={() => askToRemove(member)}
                />
              </Row>
            </Card>
          ))
        }
      </Loaded>
      <EmailField
        label={t('team.email')}
        hint={t('team.emailHint')}
        autoComplete="off"
        submits
      />
    </FormFrame>
  );
}
