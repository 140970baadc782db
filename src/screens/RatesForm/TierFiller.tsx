import { MAX_TIERS } from '@liftlane/core/api/pricing';
import { typedPrice } from '@liftlane/core/typed';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Form } from '../../components/form/Form';
import { TextField } from '../../components/form/TextField';
import { Pair } from '../../components/Pair';
import { useApiForm } from '../../hooks/useApiForm';
import { useToast } from '../../hooks/useToast';
import { fillTiers } from './fillTiers';
import {
  BLANK_TIER,
  currencyCode,
  toTypedTier,
  type TypedRates,
  type TypedTier,
  typedTier,
} from './typedRates';

/** Turns "each further 20 minutes costs 0.50" into tiers. */
export function TierFiller({
  onFill,
}: {
  onFill: (tiers: TypedTier[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { getValues } = useFormContext<TypedRates>();
  const currency = currencyCode(
    useWatch<TypedRates, 'currency'>({ name: 'currency' }),
  );
  const stepForm = useApiForm({
    schema: typedTier(currency),
    defaultValues: BLANK_TIER,
    async save(step) {
      const typed = getValues();

      const tiers = z
        .array(typedTier(currency))
        .safeParse(
          typed.tiers.filter(tier => tier.upToMinutes || tier.priceCents),
        );
      const dailyMax = typedPrice(currency).safeParse(typed.dailyMaxCents);
      if (!tiers.success || !dailyMax.success) {
        return toast.problem(t('ratesForm.fillNeeds'));
      }
      const filled = fillTiers(tiers.data, step, dailyMax.data);
      if (filled.length > MAX_TIERS) {
        return toast.problem(t('ratesForm.fillTooMany', { limit: MAX_TIERS }));
      }
      onFill(filled.map(tier => toTypedTier(tier, currency)));
    },
  });

  return (
    <Card>
      <Form form={stepForm}>
        <Pair>
          <TextField
            name="upToMinutes"
            label={t('ratesForm.eachFurther')}
            placeholder={t('ratesForm.stepExample')}
            autoCapitalize="none"
            next="priceCents"
          />
          <TextField
            name="priceCents"
            label={t('ratesForm.costs')}
            inputMode="decimal"
            submits
          />
        </Pair>
      </Form>
      <Button
        look="outlined"
        label={t('ratesForm.fill')}
        onPress={stepForm.submit}
      />
    </Card>
  );
}
