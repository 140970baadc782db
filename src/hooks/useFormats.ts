import { useDevice } from '../device/DeviceContext';
import {
  type RegionalFormats,
  regionalFormats,
} from '../utils/regionalFormats';

export function useFormats(): RegionalFormats {
  return regionalFormats(useDevice().region.country);
}
