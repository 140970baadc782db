import type { Tokens } from '@liftlane/core/api/accounts';
import type { Position } from '@liftlane/core/api/fields';
import type { ComponentType } from 'react';

export interface AppSettings {
  /** With no trailing slash. */
  apiUrl: string;
  version: string;
  privacyUrl?: string;
  termsUrl?: string;
  supportUrl?: string;
}

export interface ScannerProps {
  torchOn: boolean;
  /** Called many times a second for as long as a code is in view. */
  onCode: (text: string) => void;
  /** There is no camera, or it would not start. */
  onUnavailable: () => void;
}

export interface MapPin extends Position {
  id: string;
  title: string;
}

export interface MapProps {
  pins: MapPin[];
  selectedPinId?: string;
  driver?: Position;
  /** The map moves to show these whenever the array changes. */
  focus: Position[];
  /** How much of the map's lower edge a sheet covers, so that the map's own credits stay visible. */
  bottomInset?: number;
  onPinPress?: (id: string) => void;
  onMapPress?: (position: Position) => void;
}

export interface HostedPageProps {
  url: string;
  /** Called before each page loads. Returning false stops it. */
  shouldLoad: (url: string) => boolean;
  onError: () => void;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface PdfViewProps {
  file: LocalFile;
  onError: () => void;
}

/** Open for as long as it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  value: Date;
  minimum?: Date;
  maximum?: Date;
  onPick: (value: Date) => void;
  onCancel: () => void;
}

/** A JPEG or PNG, never HEIC, in a form that `FormData` can send. */
export type PickedPhoto = Blob | { uri: string; name: string; type: string };

export type PermissionName = 'camera' | 'location';

/** `askable` can show the system's prompt. `blocked` can only be changed in Settings. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

/** Everything that the app needs from the phone beyond React Native itself. Views fill their parent. */
export interface Device {
  /** The camera runs for as long as this is mounted. */
  Scanner: ComponentType<ScannerProps>;
  /** Null where the phone cannot show a map. */
  Map: ComponentType<MapProps> | null;
  HostedPage: ComponentType<HostedPageProps>;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;

  keychain: {
    read(): Promise<Tokens | null>;
    write(tokens: Tokens): Promise<void>;
    clear(): Promise<void>;
  };
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
  permissions: {
    check(name: PermissionName): Promise<PermissionState>;
    request(name: PermissionName): Promise<PermissionState>;
    openSettings(): Promise<void>;
  };
  files: {
    /** Writes to the cache folder, the only one that other apps can be handed files from. */
    cache(name: string, content: Blob): Promise<LocalFile>;
    clearCache(): Promise<void>;
    share(file: LocalFile): Promise<void>;
    /** Keeps a copy where the user will find it. False when they cancel. */
    save(file: LocalFile): Promise<boolean>;
  };
  region: {
    /** ISO 3166, such as "US". */
    country: string;
    /** IANA, such as "America/Chicago". */
    timezone: string;
  };

  /** Only a hint that the network may have come or gone. Returns a function that stops listening. */
  onNetworkChange(listener: () => void): () => void;
  /** Rejects when there is no fix. */
  locate(): Promise<Position>;
  /** Empty when the user cancels. */
  pickPhotos(limit: number): Promise<PickedPhoto[]>;
}
