import {
  type GarageInput,
  garageInputSchema,
} from '@liftlane/core/api/garages';
import { typedHeight, typedPosition } from '@liftlane/core/typed';
import type { z } from 'zod';
import { useDevice } from '../../device/DeviceContext';
import { type ApiForm, useApiForm } from '../../hooks/useApiForm';
import { useFormats } from '../../hooks/useFormats';
import type { ScreenProps } from '../../navigation/routes';
import {
  useAddGarageMutation,
  useEditGarageMutation,
} from '../../services/operatedGarages';
import { WEEK } from '../../utils/times';
import { formatPosition } from './formatPosition';

const schema = garageInputSchema
  .omit({ lat: true, lon: true, hours: true, rates: true, active: true })
  .extend({
    position: typedPosition,
    heightLimitCm: typedHeight.pipe(
      garageInputSchema.shape.heightLimitCm.unwrap(),
    ),
  });

/** A garage is saved after the first step, so that nothing is lost. Drivers see it once the last step has given it rates. */
const UNFINISHED: Pick<GarageInput, 'active' | 'hours' | 'rates'> = {
  active: false,
  hours: WEEK.map(weekday => ({
    weekday,
    is24h: true,
    opens: '00:00',
    closes: '24:00',
  })),
  rates: {
    currency: 'USD',
    tiers: [{ upToMinutes: 60, priceCents: 0 }],
    dailyMaxCents: 0,
    taxPercent: 0,
    taxIncluded: false,
    specials: [],
  },
};

export function useGarageForm({
  navigation,
  route,
}: ScreenProps<'GarageForm'>): ApiForm<
  z.input<typeof schema>,
  z.output<typeof schema>
> {
  const { garage } = route.params;
  const { country: phoneRegion, timezone } = useDevice().region;
  const formats = useFormats();
  const [addGarage] = useAddGarageMutation();
  const [editGarage] = useEditGarageMutation();
  const shownHeight = garage?.heightLimitCm
    ? formats.height(garage.heightLimitCm)
    : '';

  return useApiForm({
    schema,
    defaultValues: {
      timezone,
      ...garage,
      phoneRegion,
      position: garage ? formatPosition(garage) : '',
      heightLimitCm: shownHeight,
    },
    async save({ position, ...details }) {
      if (garage) {
        // Shown in whole inches, an untouched height would come back a little lower.
        const isSameHeight =
          details.heightLimitCm === typedHeight.parse(shownHeight);
        const { heightLimitCm } = isSameHeight ? garage : details;
        await editGarage({
          ...details,
          ...position,
          heightLimitCm,
          id: garage.id,
        }).unwrap();
        navigation.goBack();
      } else {
        const added = await addGarage({
          ...details,
          ...position,
          ...UNFINISHED,
        }).unwrap();
        navigation.replace('HoursForm', { garage: added, isNew: true });
      }
    },
  });
}
