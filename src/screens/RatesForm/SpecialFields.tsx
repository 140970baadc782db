import type { ReactElement } from 'react';
import { Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ClockField } from '../../components/form/ClockField';
import { Labelled } from '../../components/form/Labelled';
import { TextField } from '../../components/form/TextField';
import { Hint } from '../../components/Hint';
import { IconButton } from '../../components/IconButton';
import { Pair } from '../../components/Pair';
import { Section } from '../../components/Section';
import { WeekdayChips } from '../../components/WeekdayChips';
import { styles } from './styles';
import type { TypedRates } from './typedRates';

const NEW_SPECIAL = {
  name: '',
  weekdays: [1, 2, 3, 4, 5],
  enterFrom: '',
  enterUntil: '',
  leaveBy: '',
  priceCents: '',
};

export function SpecialFields(): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<TypedRates, 'specials'>({
    name: 'specials',
  });

  return (
    <Section title={t('ratesForm.specials')}>
      <Hint>{t('ratesForm.specialsHint')}</Hint>
      {fields.map(({ id }, index) => {
        const path = `specials.${index}`;
        return (
          <View key={id} style={styles.special}>
            <TextField
              name={`${path}.name`}
              label={t('ratesForm.specialName')}
              placeholder={t('ratesForm.specialExample')}
              next={`${path}.enterFrom`}
              accessory={
                <IconButton
                  icon="trash-outline"
                  label={t('ratesForm.removeSpecial', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              }
            />
            <Controller
              name={`${path}.weekdays`}
              render={({ field, fieldState }) => (
                <Labelled
                  label={t('ratesForm.days')}
                  problem={fieldState.error?.message}
                >
                  <WeekdayChips
                    chosen={field.value}
                    onChange={field.onChange}
                  />
                </Labelled>
              )}
            />
            <Pair>
              <ClockField
                name={`${path}.enterFrom`}
                label={t('ratesForm.enterFrom')}
                next={`${path}.enterUntil`}
              />
              <ClockField
                name={`${path}.enterUntil`}
                label={t('ratesForm.enterUntil')}
                next={`${path}.leaveBy`}
              />
            </Pair>
            <Pair>
              <ClockField
                name={`${path}.leaveBy`}
                label={t('ratesForm.leaveBy')}
                next={`${path}.priceCents`}
              />
              <TextField
                name={`${path}.priceCents`}
                label={t('ratesForm.flatPrice')}
                inputMode="decimal"
              />
            </Pair>
          </View>
        );
      })}
      <Button
        look="plain"
        icon="add"
        label={t('ratesForm.addSpecial')}
        onPress={() => append(NEW_SPECIAL)}
      />
    </Section>
  );
}
