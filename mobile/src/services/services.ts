import type { Clock } from '@waypost/domain/time';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { CrashReporter } from './crash-reporter';
import type { DateTimePickerProps } from './date-time-picker';
import type { FileSharer } from './file-sharer';
import type { FileStore } from './file-store';
import type { MediaPicker } from './media-picker';
import type { ReadonlyObservable } from './observable-value';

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

export interface LinkingService {
  /** Rejects when no installed app handles `url`. */
  openUrl: (url: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
}

/** The device capabilities that need no React, so that sync code and the background task can use them. */
export interface DeviceServices {
  apiUrl: string;
  httpClient: AxiosInstance;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  /** The phone's own clock. Record times with the session's clock, which corrects this one. */
  deviceClock: Clock;
  createId: () => string;
  locale: DeviceLocale;
  /** A hint for retries and badges. Requests are attempted whatever it says. */
  isOnline: ReadonlyObservable<boolean>;
  isForeground: ReadonlyObservable<boolean>;
  linking: LinkingService;
  crashReporter: CrashReporter;
  mediaPicker: MediaPicker;
  fileStore: FileStore;
  fileSharer: FileSharer;
}

/** What an entry point hands to App. */
export interface Services extends DeviceServices {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
