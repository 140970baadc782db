import type { Position } from '@liftlane/core/api/fields';
import { typedPosition } from '@liftlane/core/typed';
import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import type { FieldProps } from '../../components/form/Labelled';
import { TextField } from '../../components/form/TextField';
import { useDevice } from '../../device/DeviceContext';
import { useToast } from '../../hooks/useToast';
import { selectPosition } from '../../redux/positionSlice';
import { formatPosition } from './formatPosition';
import { styles } from './styles';

/** Coordinates: from a tap on the map, from the phone's position, or typed. */
export function PlaceField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { Map: PinMap, permissions, locate } = useDevice();
  const lastFix = useSelector(selectPosition);
  const { value, onChange } = useController({ name: props.name }).field;
  const [isLocating, setIsLocating] = useState(false);

  const { pins, focus } = useMemo(() => {
    const { data: place } = typedPosition.safeParse(value);
    const centre = place ?? lastFix;
    return {
      pins: place ? [{ ...place, id: 'entrance', title: props.label }] : [],
      focus: centre ? [centre] : [],
    };
  }, [lastFix, props.label, value]);

  function placePin(position: Position): void {
    onChange(formatPosition(position));
  }

  async function pinHere(): Promise<void> {
    if ((await permissions.request('location')) !== 'granted') {
      return toast.problem(t('garageForm.locationOff'));
    }
    setIsLocating(true);
    await locate().then(placePin, () => toast.problem(t('garageForm.noFix')));
    setIsLocating(false);
  }

  return (
    <>
      <TextField {...props} keyboardType="numbers-and-punctuation" />
      {PinMap && (
        <View style={styles.map}>
          <PinMap pins={pins} focus={focus} onMapPress={placePin} />
        </View>
      )}
      <Button
        look="outlined"
        icon="locate"
        label={t('garageForm.useMyPosition')}
        isBusy={isLocating}
        onPress={pinHere}
      />
    </>
  );
}
