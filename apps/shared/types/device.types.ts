import type { AppleCredential, AppleSetup, Clock, Language, Position } from '@placard/domain';
import type { ComponentType, ReactNode } from 'react';
import type { PressableProps, ViewProps } from 'react-native';
import type { SwipeableProps } from 'react-native-gesture-handler/ReanimatedSwipeable';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export type MapApp = 'apple' | 'google';

export interface TokenStore {
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** A non-interactive map with one marker. It fills its parent. */
export interface MapViewProps {
  position: Position;
  name: string;
}

/** An embedded browser that loads http and https URLs only. It fills its parent. */
export interface WebViewProps {
  url: string;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
  onError: () => void;
  /** Called for a link that another app must open, such as a phone number. */
  onOpenExternalUrl: (url: string) => void;
}

export interface DeviceAppleCredential extends AppleCredential {
  /** Apple's user identifier, where the device can check the credential's state later. */
  userId?: string;
}

export interface AppleCredentialMonitor {
  /** Rejects if the state cannot be determined. */
  isRevoked: (appleUserId: string) => Promise<boolean>;
  /** Calls `listener` when any credential is revoked. Returns the unsubscribe function. */
  watchRevocation: (listener: () => void) => () => void;
}

export type AppleResult = DeviceAppleCredential | 'cancelled' | 'failed';

export interface AppleButtonProps {
  label: string;
  isDark: boolean;
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

export interface AppleSignIn {
  /** iOS only. The system's own button. */
  Button?: ComponentType<AppleButtonProps>;
  isAvailable: (setup: AppleSetup) => boolean;
  /** A browser navigates to Apple, and keeps `resumeState` for `takeRedirectResult`. */
  requestCredential: (setup: AppleSetup, resumeState: string) => Promise<AppleResult>;
  /** Browser only. Returns the result of Apple's redirect once, then null. */
  takeRedirectResult?: () => { result: AppleResult; resumeState: string | null } | null;
}

export interface ShareContent {
  title: string;
  text: string;
  url: string;
}

/** A translucent backdrop. It fills its parent. */
export interface BlurProps {
  isDark: boolean;
}

export type PositionResult = Position | 'denied' | 'unavailable';

export interface DeviceLocale {
  /** BCP 47 tags, the most preferred first. */
  getLanguageTags: () => readonly string[];
  loadMessages: (language: Language) => Promise<object>;
  /** Browser only. Declares the page's language to screen readers. */
  applyLanguage?: (language: Language) => void;
}

export interface SwipeComponents {
  /** Must contain the other two. */
  Root: ComponentType<ViewProps>;
  /** Ignores a swipe that starts on it. */
  Pressable: ComponentType<PressableProps>;
  Swipeable: ComponentType<SwipeableProps> | null;
}

/** Everything that differs between platforms. Each entry point builds one and passes it in. */
export interface Device {
  appVersion: string;
  /** False in a browser, where a visitor may only be opening a shared link. */
  isInstalledApp: boolean;
  /** The host whose https links open the installed app. Null in a browser and if it is not set. */
  linkHost: string | null;
  clock: Clock;
  locale: DeviceLocale;
  tokenStore: TokenStore;
  /** Holds the tokens of ended sessions until the server has revoked them. */
  revocationStore: TokenStore;
  apple: AppleSignIn;
  /** Null except on iOS. */
  appleCredentials: AppleCredentialMonitor | null;
  /** Null without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Null where websites open in a new tab. */
  WebView: ComponentType<WebViewProps> | null;
  /** Null where the tab bar is opaque. */
  Blur: ComponentType<BlurProps> | null;
  /** Draws its children above native modals, and lets other touches through. */
  WindowOverlay: ComponentType<{ children: ReactNode }>;
  /** In the order in which they are offered. */
  mapApps: MapApp[];
  loadSwipeComponents: () => Promise<SwipeComponents>;
  /** Prompts for the location permission if it is not granted yet. */
  getPosition: () => Promise<PositionResult>;
  /** Calls `listener` now and on each change. Returns the unsubscribe function. */
  watchNetwork: (listener: (isConnected: boolean) => void) => () => void;
  /** Browser only. Reports whether an input method is composing. Returns the unsubscribe function. */
  watchComposition?: (listener: (isComposing: boolean) => void) => () => void;
  /** Resolves to `copied` where there is no share sheet and the clipboard was used. */
  shareContent: (content: ShareContent) => Promise<'shared' | 'copied'>;
  /** `destination` is "lat,lng" or a URL-encoded address. */
  openDirections: (app: MapApp, destination: string) => Promise<void>;
  /** Applies `appearance` to system UI such as the keyboard and scroll bars. */
  setAppearance: (appearance: Appearance) => void;
}
