import type { ReactElement } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Pair } from '../../components/Pair';
import { Section } from '../../components/Section';
import { TierFiller } from './TierFiller';
import { BLANK_TIER, type TypedRates } from './typedRates';

export function TierFields(): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove, replace } = useFieldArray<
    TypedRates,
    'tiers'
  >({ name: 'tiers' });
  const error = useFormState<TypedRates>().errors.tiers;
  const problem = (error?.root ?? error)?.message;

  return (
    <Section title={t('ratesForm.tiers')}>
      {fields.map(({ id }, index) => (
        <Pair key={id}>
          <TextField
            name={`tiers.${index}.upToMinutes`}
            label={t('ratesForm.upTo')}
            placeholder={t('ratesForm.upToExample')}
            autoCapitalize="none"
            next={`tiers.${index}.priceCents`}
          />
          <TextField
            name={`tiers.${index}.priceCents`}
            label={t('ratesForm.price')}
            inputMode="decimal"
            accessory={
              <IconButton
                icon="trash-outline"
                label={t('ratesForm.removeTier', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            }
          />
        </Pair>
      ))}
      {problem !== undefined && <Notice tone="failure" text={problem} />}
      <Button
        look="plain"
        icon="add"
        label={t('ratesForm.addTier')}
        onPress={() => append(BLANK_TIER)}
      />
      <TierFiller onFill={replace} />
    </Section>
  );
}
