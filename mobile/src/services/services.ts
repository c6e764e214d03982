import type { Clock } from '@waypost/domain/time';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { ShiftTracker } from '../tracking/shift-tracker';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePickerProps } from './date-time-picker';
import type { FileSharer } from './file-sharer';
import type { FileStore } from './file-store';
import type { LocationService } from './location-service';
import type { MapComponents } from './map-components';
import type { MediaPicker } from './media-picker';
import type { NotificationService } from './notification-service';
import type { ReadonlyObservable } from './observable-value';
import type { StartTimer } from './timer';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface KeyValueStorage extends SecureStorage {
  getAllKeys: () => Promise<readonly string[]>;
}

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

interface LinkingService {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
}

/** The device capabilities that need no React, so that sync code and the background task can use them. */
export interface DeviceServices {
  apiUrl: string;
  httpClient: AxiosInstance;
  createSocket: (url: string) => WebSocket;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** The phone's own clock. Record times with the session's clock, which corrects this one. */
  deviceClock: Clock;
  startTimer: StartTimer;
  createId: () => string;
  locale: DeviceLocale;
  /** A hint for retries and badges. Requests are attempted regardless of its value. */
  isOnline: ReadonlyObservable<boolean>;
  isForeground: ReadonlyObservable<boolean>;
  linking: LinkingService;
  /** Themes what the system draws for the app: pickers, share sheets and text selection menus. */
  setColorScheme: (scheme: 'dark' | 'light' | 'auto') => void;
  crashReporter: CrashReporter;
  mediaPicker: MediaPicker;
  fileStore: FileStore;
  fileSharer: FileSharer;
  notifications: NotificationService;
  location: LocationService;
  shiftTracker: ShiftTracker;
}

/** What an entry point hands to App. */
export interface Services extends DeviceServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null in a build without a Google Maps key. */
  mapComponents: MapComponents | null;
}
