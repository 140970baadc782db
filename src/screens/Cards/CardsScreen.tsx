import type { PaymentMethod } from '@liftlane/core/api/paymentMethods';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '../../components/Blank';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Chip } from '../../components/Chip';
import { useConfirm } from '../../components/Confirmation';
import { Loaded } from '../../components/Loaded';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { ScrollFrame } from '../../components/ScrollFrame';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/routes';
import {
  useCardsQuery,
  useMakeDefaultCardMutation,
  useRemoveCardMutation,
} from '../../services/cards';

export function CardsScreen({
  navigation,
}: ScreenProps<'Cards'>): ReactElement {
  const { t } = useTranslation();
  const query = useCardsQuery();
  return (
    <ScrollFrame
      title={t('cards.title')}
      footer={
        <Button
          label={t('cards.add')}
          onPress={() => navigation.navigate('AddCard')}
        />
      }
    >
      <Loaded query={query}>
        {cards =>
          cards.length === 0 ? (
            <Blank
              icon="card-outline"
              title={t('cards.none')}
              hint={t('cards.noneHint')}
            />
          ) : (
            cards.map(card => <SavedCard key={card.id} card={card} />)
          )
        }
      </Loaded>
    </ScrollFrame>
  );
}

function SavedCard({
  card: { id, label, isDefault },
}: {
  card: PaymentMethod;
}): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const confirm = useConfirm();
  const [makeDefault] = useMakeDefaultCardMutation();
  const [removeCard] = useRemoveCardMutation();

  function askToRemove(): void {
    confirm({
      title: t('common.removeTitle', { name: label }),
      consequence: t('cards.removeConsequence'),
      confirmLabel: t('cards.remove'),
      onConfirm: () => removeCard(id).unwrap(),
    });
  }

  return (
    <Card>
      <CardHeading icon="card" title={label}>
        <Pill
          tone={isDefault ? 'good' : 'neutral'}
          label={t(isDefault ? 'cards.default' : 'cards.spare')}
        />
      </CardHeading>
      <Row wrap>
        {!isDefault && (
          <Chip
            icon="star-outline"
            label={t('cards.makeDefault')}
            onPress={() => makeDefault(id).unwrap().catch(toast.failure)}
          />
        )}
        <Chip
          icon="trash-outline"
          label={t('common.remove')}
          onPress={askToRemove}
        />
      </Row>
    </Card>
  );
}
