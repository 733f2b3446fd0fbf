import type { ComponentType, ReactNode, RefObject } from 'react';
import type { StyleProp, TextStyle, View, ViewStyle } from 'react-native';

/** Cookie values by cookie name. */
export type CookieJar = Record<string, string>;

/** Secrets, readable after first unlock and on this device only. */
export interface Keystore {
  /** Resolves to null when `key` has no entry; rejects when the keystore is unavailable. */
  read(key: string): Promise<string | null>;
  write(key: string, secret: string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<string[]>;
}

export interface KeyValueDatabase {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** The cookie store of the sign-in web view. */
export interface WebCookies {
  read(url: string): Promise<CookieJar>;
  write(url: string, cookies: CookieJar): Promise<void>;
  clear(): Promise<void>;
}

export interface SignInViewProps {
  url: string;
  /** Called one or more times per navigation; returning false blocks the navigation. */
  onNavigate(url: string): boolean;
  onLoadEnd(): void;
  onLoadError(url: string): void;
}

/** The image fills its parent, which sets the size and clips the corners. */
export interface ImageProps {
  uri: string;
  resizeMode: 'contain' | 'cover';
  onLoad?(): void;
  onError?(): void;
}

/** The video fills its parent, starts by itself and loops. */
export interface VideoProps {
  uri: string;
  onReady(): void;
  onError(): void;
}

export interface GradientProps {
  colors: readonly string[];
  /** One stop from 0 to 1 per color; evenly spaced when omitted. */
  locations?: readonly number[];
  direction: 'horizontal' | 'vertical' | 'diagonal';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface GradientTextProps {
  /** Evenly spaced, left to right. */
  colors: readonly string[];
  style: StyleProp<TextStyle>;
  maxFontSizeMultiplier?: number;
  children: string;
}

/** Each method resolves to false when the player dismisses the share sheet. */
export interface Sharing {
  shareViewAsPng(
    view: RefObject<View | null>,
    fileName: string,
  ): Promise<boolean>;
  shareJsonFile(json: string, fileName: string): Promise<boolean>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** Delivered through `Device.links` when the notification is tapped. */
  link: string;
  /** The Android channel; `name` is shown in the system settings. */
  channel: { id: string; name: string };
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  scheduleDaily(
    notification: LocalNotification,
    firstAt: number,
  ): Promise<void>;
  /** Cancels the notification whether it is scheduled or already displayed. */
  cancel(id: string): Promise<void>;
}

/** `buyphase://` links from taps on the widget and on notifications. */
export interface Links {
  getInitialLink(): Promise<string | null>;
  subscribe(listener: (link: string) => void): () => void;
}

/** Everything that only a phone can do. The entry point supplies the implementation. */
export interface Device {
  keystore: Keystore;
  openDatabase(name: string): KeyValueDatabase;
  webCookies: WebCookies;
  SignInView: ComponentType<SignInViewProps>;
  Image: ComponentType<ImageProps>;
  prefetchImages(uris: readonly string[]): void;
  Video: ComponentType<VideoProps>;
  Gradient: ComponentType<GradientProps>;
  GradientText: ComponentType<GradientTextProps>;
  triggerHaptic(strength: 'light' | 'medium'): void;
  sharing: Sharing;
  /** Resolves to null when the player dismisses the picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Writes the serialised widget record to shared storage and redraws the widgets. */
  writeWidgetRecord(json: string): Promise<void>;
  notifications: Notifications;
  links: Links;
  /** Asks the system to run `task` periodically while the app is not in the foreground. */
  scheduleBackgroundTask(task: () => Promise<void>): Promise<void>;
  /** BCP 47 tags, most preferred first. */
  getLocaleTags(): string[];
  getRandomBytes(byteCount: number): Uint8Array;
}
