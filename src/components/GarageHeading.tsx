import type { OperatedGarage } from '@liftlane/core/api/garages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardHeading } from './CardHeading';
import { Pill } from './Pill';

/** A garage's name and state, as its operators see them. */
export function GarageHeading({
  garage: { name, active, counts },
}: {
  garage: OperatedGarage;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <CardHeading icon="business" title={name}>
      <Pill
        tone={active ? 'good' : 'neutral'}
        label={t(active ? 'admin.active' : 'admin.inactive')}
      />
      {counts.needAttention > 0 && (
        <Pill
          tone="caution"
          label={t('admin.needAttention', { count: counts.needAttention })}
        />
      )}
      {counts.offlineGates > 0 && (
        <Pill
          tone="failure"
          label={t('admin.gatesOffline', { count: counts.offlineGates })}
        />
      )}
    </CardHeading>
  );
}
