import type { PaymentMethod } from '@liftlane/core/api/paymentMethods';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChoice } from '../hooks/useChoice';
import { useCardsQuery } from '../services/cards';
import { Button } from './Button';
import { Choice } from './Choice';
import { Section } from './Section';

export interface CardChoice {
  cards: PaymentMethod[];
  chosen?: PaymentMethod;
  choose: (id: string) => void;
}

/** Starts on `firstId`, or else on the default card. */
export function useCardChoice(firstId?: string): CardChoice {
  // The provider may be the very thing that is slow, so a gate makes do with the cards that we know.
  const { data: cards } = useCardsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const [chosen, choose] = useChoice(
    cards,
    cards?.find(card => (firstId ? card.id === firstId : card.isDefault)),
  );
  return { cards: cards ?? [], chosen, choose };
}

export function CardPick({ cards, chosen, choose }: CardChoice): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('cards.payWith')}>
      {cards.map(card => (
        <Choice
          key={card.id}
          icon="card"
          title={card.label}
          isChosen={card === chosen}
          onPress={() => choose(card.id)}
        />
      ))}
      <Button
        look="plain"
        icon="add"
        label={t('cards.add')}
        onPress={() => navigation.navigate('AddCard')}
      />
    </Section>
  );
}
