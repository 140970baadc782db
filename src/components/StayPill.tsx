import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../constants/theme';
import {
  type Standing,
  type StayFacts,
  stayStanding,
} from '../utils/stayStanding';
import { Pill } from './Pill';

const TONES: Record<Standing, Tone> = {
  pending_entry: 'caution',
  active: 'info',
  pending_payment: 'caution',
  payment_failed: 'failure',
  debt: 'failure',
  free_to_leave: 'good',
  paid: 'good',
  refunded: 'info',
  part_refunded: 'info',
  closed_manual: 'neutral',
};

export function StayPill({ stay }: { stay: StayFacts }): ReactElement {
  const { t } = useTranslation();
  const standing = stayStanding(stay);
  return <Pill tone={TONES[standing]} label={t(`stay.standing.${standing}`)} />;
}
