import type { Route } from '@liftlane/core/api/garages';
import { formatDuration } from '@liftlane/core/duration';
import { useTranslation } from 'react-i18next';
import { useFormats } from './useFormats';

export function useRouteText(route: Route | null): string | null {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    route &&
    t(route.estimated ? 'garages.estimatedRoute' : 'garages.route', {
      distance: formats.distance(route.meters),
      length: formatDuration(Math.max(1, Math.round(route.seconds / 60))),
    })
  );
}
