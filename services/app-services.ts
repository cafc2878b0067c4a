import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { WidgetContent, WidgetRow } from '@/lib/widget-content';

/**
 * Everything that the app needs from its host. The release entry passes device adapters;
 * the dev entries and the tests pass fakes.
 */
export type AppServices = {
  /** Resolves to the same connection on every call. After a rejection, it can be called again. */
  openConnection: () => Promise<SqliteConnection>;
  keyValueStore: KeyValueStore;
  billing: Billing;
  widgetStore: WidgetStore;
  authenticator: Authenticator;
  screenProtection: ScreenProtection;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  files: FileService;
  shareSheet: ShareSheet;
  DatePicker: ComponentType<DatePickerProps>;
};

export type SqliteValue = string | number | null;

/** The subset of expo-sqlite's SQLiteDatabase that the Kysely driver calls. */
export type SqliteConnection = {
  getAllAsync: <Row>(sql: string, parameters: SqliteValue[]) => Promise<Row[]>;
  runAsync: (sql: string, parameters: SqliteValue[]) => Promise<{ changes: number }>;
};

/** The subset of AsyncStorage that the app calls. */
export type KeyValueStore = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
  clear: () => Promise<void>;
};

export type PlanId = 'monthly' | 'yearly';

export type Plan = {
  id: PlanId;
  /** The price of one billing period, in major units of `currency`. */
  price: number;
  /** ISO 4217 code. */
  currency: string;
  hasFreeTrial: boolean;
};

export type Entitlement = {
  premiumActive: boolean;
  /** ISO 8601 timestamp. */
  expiresAt: string | null;
};

/** Every method rejects with a BillingError. */
export type Billing = {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
};

export type { WidgetContent, WidgetRow };

export type WidgetStore = {
  /** Replaces the content. Rejects more than four rows, or a fieldKey outside the allow-list. */
  writeContent: (content: WidgetContent) => Promise<void>;
};

export type AuthenticationResult = 'success' | 'cancelled' | 'lockout' | 'noPasscode' | 'failed';

export type Authenticator = {
  /** Biometrics with passcode fallback. Concurrent calls share one prompt. */
  authenticate: (promptMessage: string, cancelLabel?: string) => Promise<AuthenticationResult>;
};

export type ScreenProtection = {
  /** Hides the app's content in the app switcher. On Android, it also blocks screenshots. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
};

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; photoNames: string[] } | { status: 'cancelled' } | { status: 'denied' };

/** Picked photos are resized, re-encoded as JPEG without metadata, and put in the PhotoStore. */
export type PhotoPicker = {
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<PhotoPickResult>;
  /** Returns, once, the photos of a pick during which Android killed the app. */
  recoverPendingPhotos: () => Promise<string[]>;
};

/** Photos are addressed by file name, because iOS moves the app's directory on update. */
export type PhotoStore = {
  getPhotoUri: (photoName: string) => string;
  listPhotoNames: () => Promise<string[]>;
  /** Resolves to null when the file is missing. */
  readPhoto: (photoName: string) => Promise<Uint8Array | null>;
  /** Stores the bytes under a new unique name, and resolves to that name. */
  writePhoto: (bytes: Uint8Array) => Promise<string>;
  /** A missing file is not an error. */
  deletePhoto: (photoName: string) => Promise<void>;
  clearImageCaches: () => Promise<void>;
};

export type OutputFile = {
  uri: string;
  appendBytes: (bytes: Uint8Array) => void;
  close: () => void;
  /** Closes the file if it is open, and deletes it. */
  discard: () => void;
};

export type InputFile = {
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes: (offset: number, length: number) => Uint8Array;
  /** Closes the file, and deletes the picker's temporary copy. */
  discard: () => void;
};

export type FileService = {
  /** Creates or truncates a temporary file, which lasts until deleteTemporaryFiles. */
  createExportFile: (fileName: string) => OutputFile;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<InputFile | null>;
  deleteTemporaryFiles: () => Promise<void>;
};

/** The platforms do not report whether the user completed a share. */
export type ShareSheet = {
  shareText: (text: string) => Promise<void>;
  shareFile: (uri: string, mimeType: string) => Promise<void>;
  /** Captures a mounted view with `collapsable={false}` as a PNG file, and shares it. */
  shareViewImage: (view: View, fileName: string) => Promise<void>;
};

/**
 * Mounted while a date is being picked: an inline calendar on iOS, a dialog on Android.
 * Dates are `yyyy-MM-dd`.
 */
export type DatePickerProps = {
  value: string;
  accessibilityLabel: string;
  minimumDate?: string;
  maximumDate?: string;
  shouldStartWithYear?: boolean;
  onChange: (date: string) => void;
  /** The picker has closed itself, with or without a change, and should be unmounted. */
  onClose: () => void;
};
