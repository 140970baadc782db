import { createContext, use } from 'react';
import type { AppSettings, Device } from './Device';

/** What the entry point hands the app. */
export interface AppParts {
  device: Device;
  settings: AppSettings;
}

export const DeviceContext = createContext<AppParts | null>(null);

function useAppParts(): AppParts {
  const parts = use(DeviceContext);
  if (!parts) {
    throw new Error('Render this inside <App>');
  }
  return parts;
}

export function useDevice(): Device {
  return useAppParts().device;
}

export function useSettings(): AppSettings {
  return useAppParts().settings;
}
