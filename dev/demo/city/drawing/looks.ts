export interface Look {
  /** From the zenith to the horizon. */
  sky: [string, string, string];
  night: boolean;
  wall: string;
  accent: string;
  /** Every shadow is a mix towards this. */
  shade: string;
  cladding: 'fins' | 'arches' | 'planters';
  floors: number;
  seed: number;
}

export const LAMPLIGHT = '#ffe2a3';
export const WHITE = '#ffffff';

export const LOOKS: Look[] = [
  {
    sky: ['#5d9fd6', '#bcd9e6', '#ffe3b8'],
    night: false,
    wall: '#f5e9d7',
    accent: '#e2573b',
    shade: '#1d2b45',
    cladding: 'fins',
    floors: 4,
    seed: 1,
  },
  {
    sky: ['#2b2f6b', '#a05c92', '#ffb07c'],
    night: true,
    wall: '#b9604c',
    accent: '#149c96',
    shade: '#1f1836',
    cladding: 'arches',
    floors: 3,
    seed: 2,
  },
  {
    sky: ['#2f86dc', '#8cc6f2', '#e6f4fb'],
    night: false,
    wall: '#e3e8ee',
    accent: '#1f5fd0',
    shade: '#16263c',
    cladding: 'fins',
    floors: 5,
    seed: 3,
  },
  {
    sky: ['#74bfc4', '#cfe9dc', '#fdf3cf'],
    night: false,
    wall: '#f7f2e6',
    accent: '#23805b',
    shade: '#17332f',
    cladding: 'planters',
    floors: 4,
    seed: 4,
  },
  {
    sky: ['#0b1030', '#222a66', '#5a4796'],
    night: true,
    wall: '#636aa3',
    accent: '#ec4899',
    shade: '#0c0e26',
    cladding: 'fins',
    floors: 4,
    seed: 5,
  },
  {
    sky: ['#8f9fd4', '#e7c6d4', '#ffe5cc'],
    night: false,
    wall: '#e8d5b8',
    accent: '#2b477f',
    shade: '#28263f',
    cladding: 'arches',
    floors: 5,
    seed: 6,
  },
  {
    sky: ['#dd6f62', '#f8ab6c', '#ffe6a6'],
    night: false,
    wall: '#c8734f',
    accent: '#22666b',
    shade: '#351c29',
    cladding: 'arches',
    floors: 2,
    seed: 7,
  },
  {
    sky: ['#0f3156', '#26739a', '#a5d8cf'],
    night: true,
    wall: '#a6bcc6',
    accent: '#e58420',
    shade: '#0c2033',
    cladding: 'planters',
    floors: 3,
    seed: 8,
  },
];
