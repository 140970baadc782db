import { RATES } from '../support/client';

export const LONG_GARAGE = {
  name: 'Northwestern Memorial Pavilion Self-Park, Lower Wacker Entrance',
  address: '1200 West Lower Wacker Drive, Service Level B',
  capacityNote: '640 spaces, of which 24 have chargers and 18 are accessible',
  heightLimitCm: 208,
  rates: {
    ...RATES,
    specials: [
      {
        name: 'Weekend early bird with validation',
        weekdays: [0, 6],
        enterFrom: '05:00',
        enterUntil: '09:30',
        leaveBy: '19:00',
        priceCents: 1400,
      },
    ],
  },
};

export const LONG_DRIVER = {
  name: 'Maximiliane Wolkenstein-Featherstonehaugh',
  vehicle: {
    plate: 'WWMM888800',
    region: 'Mecklenburg-Vorpommern',
    make: 'Mercedes-Benz',
    model: 'Sprinter Tourer',
    colour: 'Silver',
  },
};
