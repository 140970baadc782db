import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useCardChoice } from '../../components/CardPick';
import { HelpButton } from '../../components/HelpButton';
import { Hint } from '../../components/Hint';
import { Icon } from '../../components/Icon';
import { ScrollFrame } from '../../components/ScrollFrame';
import type { ScreenProps } from '../../navigation/routes';
import { BarrierArm } from './BarrierArm';
import { Stopped } from './Stopped';
import { styles } from './styles';
import { usePassage } from './usePassage';

const SHOW_OPEN_GATE_MS = 1400;

export function GateOpeningScreen({
  navigation,
  route,
}: ScreenProps<'GateOpening'>): ReactElement {
  const { t } = useTranslation();
  const passage = route.params;
  const {
    progress: { step, failure },
    retry,
  } = usePassage(passage);
  // Held here, so that the driver's choice lasts through every retry.
  const cardChoice = useCardChoice(
    passage.direction === 'exit' ? passage.payment.paymentMethodId : undefined,
  );
  const errand = passage.payload ? passage.direction : 'debt';
  const isThrough = step === 'through';
  const isAnswered = isThrough || step === 'stopped';
  const title = t(`gate.title.${errand}`);
  const headline =
    failure?.message ??
    t(isThrough ? `gate.through.${errand}` : `gate.${step}`);

  usePreventRemove(!isAnswered, () => {});

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(headline);
    if (isAnswered) {
      Vibration.vibrate();
    }
  }, [headline, isAnswered]);

  const moveOn = useEffectEvent(() => {
    navigation.popTo('Tabs', { screen: 'Garages' });
    if (passage.direction === 'exit') {
      navigation.navigate('Invoice', {
        sessionId: passage.sessionId,
        isReceipt: true,
      });
    }
  });
  useEffect(() => {
    if (isThrough) {
      const timer = setTimeout(() => moveOn(), SHOW_OPEN_GATE_MS);
      return () => clearTimeout(timer);
    }
  }, [isThrough]);

  if (failure) {
    return (
      <Stopped
        title={title}
        headline={headline}
        code={failure.code}
        passage={passage}
        cardChoice={cardChoice}
        onRetry={() => retry(cardChoice.chosen?.id)}
      />
    );
  }
  return (
    <ScrollFrame
      title={title}
      hasBack={false}
      footer={<HelpButton phone={passage.garage.helpPhone} />}
    >
      <View style={styles.stage}>
        {passage.payload ? (
          <BarrierArm step={step} />
        ) : (
          <Icon name="card" size={96} color={isThrough ? 'green' : 'brand'} />
        )}
        <AppText
          variant="display"
          color={isThrough ? 'green' : 'text'}
          centered
        >
          {headline}
        </AppText>
        <Hint variant="body" centered>
          {step === 'reconnecting'
            ? t('gate.reconnectingHint')
            : passage.garage.name}
        </Hint>
      </View>
    </ScrollFrame>
  );
}
