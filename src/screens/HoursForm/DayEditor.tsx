import type { ReactElement } from 'react';
import { useController, useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipChoice } from '../../components/ChipChoice';
import { ClockField } from '../../components/form/ClockField';
import { IconButton } from '../../components/IconButton';
import { Pair } from '../../components/Pair';
import { Fill, Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { weekdayName } from '../../utils/times';
import { styles } from './styles';
import { DAY_KINDS, NEW_INTERVAL, type TypedWeek } from './week';

export function DayEditor({
  weekday,
  onCopy,
}: {
  weekday: number;
  onCopy: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TypedWeek>();
  const { value: kind, onChange: setKind } = useController({
    control,
    name: `days.${weekday}.kind`,
  }).field;
  const path = `days.${weekday}.intervals` as const;
  const { fields, append, remove } = useFieldArray({ control, name: path });
  const day = weekdayName(weekday);
  const hasIntervals = kind === 'intervals';

  return (
    <View testID={day} style={styles.day}>
      <Row style={styles.heading}>
        <Fill>
          <Section title={day} />
        </Fill>
        {hasIntervals && fields.length > 1 && (
          <IconButton
            icon="remove-circle-outline"
            label={t('hoursForm.removeInterval', { day })}
            onPress={() => remove(fields.length - 1)}
          />
        )}
        {hasIntervals && (
          <IconButton
            icon="add-circle-outline"
            label={t('hoursForm.addInterval', { day })}
            onPress={() => append(NEW_INTERVAL)}
          />
        )}
        <IconButton
          icon="copy-outline"
          label={t('hoursForm.copy', { day })}
          onPress={onCopy}
        />
      </Row>
      <ChipChoice
        label={day}
        options={DAY_KINDS}
        labelOf={option => t(`hoursForm.kind.${option}`)}
        chosen={kind}
        onChoose={setKind}
      />
      {hasIntervals &&
        fields.map(({ id }, index) => (
          <Pair key={id}>
            <ClockField
              name={`${path}.${index}.opens`}
              label={t('hoursForm.opens')}
              next={`${path}.${index}.closes`}
            />
            <ClockField
              name={`${path}.${index}.closes`}
              label={t('hoursForm.closes')}
            />
          </Pair>
        ))}
    </View>
  );
}
