import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { type Action, Button } from '../../components/Button';
import { type CardChoice, CardPick } from '../../components/CardPick';
import { HelpButton } from '../../components/HelpButton';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { ScrollFrame } from '../../components/ScrollFrame';
import { useCurrentSession } from '../../hooks/useCurrentSession';
import type { Passage } from '../../navigation/routes';
import type { Failure } from '../../services/failure';
import { styles } from './styles';
import { useNewSummary } from './useNewSummary';

type Code = Failure['code'];

const NEEDS_CARD: Code[] = ['payment_declined', 'payment_method_required'];
const WORTH_RETRYING: Code[] = [
  ...NEEDS_CARD,
  'gate_no_ack',
  'gate_failed',
  'payment_timeout',
  'lane_empty',
  'too_many_requests',
  'server_error',
  'unreachable',
];

interface Props {
  title: string;
  headline: string;
  code: Code;
  passage: Passage;
  cardChoice: CardChoice;
  onRetry: () => void;
}

/** Whatever stopped the car, this gives a next step and the help number. */
export function Stopped({
  title,
  headline,
  code,
  passage,
  cardChoice,
  onRetry,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useCurrentSession();
  const isExit = passage.direction === 'exit';
  useNewSummary(
    code === 'price_changed' ? passage.payload : undefined,
    cardChoice.chosen?.id,
  );

  const nextStep: Action = WORTH_RETRYING.includes(code)
    ? { label: t('common.retry'), onPress: onRetry }
    : {
        label: t('scan.again'),
        onPress: () =>
          navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Scan' })),
      };

  return (
    <ScrollFrame
      title={title}
      footer={
        <>
          <HelpButton phone={passage.garage.helpPhone} />
          <Button {...nextStep} />
        </>
      }
    >
      <View style={styles.stage}>
        <Icon name="alert-circle" size={56} />
        <AppText role="alert" variant="header" centered>
          {headline}
        </AppText>
        {isExit && session?.status === 'paid' && (
          <Hint variant="body" centered>
            {t('gate.alreadyPaid')}
          </Hint>
        )}
      </View>
      {NEEDS_CARD.includes(code) && <CardPick {...cardChoice} />}
    </ScrollFrame>
  );
}
