import type { ComponentType } from 'react';

import type { Provider, WidgetReference, WidgetSize } from '@/engine/configuration';
import type { SourceProvider } from '@/services/sources/source-provider';
import type { WidgetServices } from '@/services/widget-services';

export interface Offer {
  readonly id: string;
  readonly period: 'monthly' | 'yearly' | 'lifetime';
  /** Formatted by the store, in the buyer's currency. */
  readonly price: string;
}

/** Proof of a purchase. The server verifies it before it grants premium. */
export interface Entitlement {
  readonly receipt: string;
}

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly entitlement: Entitlement }
  | { readonly status: 'cancelled' | 'refused' };

export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(offerId: string): Promise<PurchaseResult>;
  /** Asks the store for an earlier purchase. */
  restore(): Promise<Entitlement | null>;
  /** The purchase that this device already knows of. */
  entitlement(): Promise<Entitlement | null>;
}

export interface HomeScreen {
  /** Redraws every placed widget from the cache. */
  redrawWidgets(): Promise<void>;
  /** Resolves to false when the system cannot place a widget for the user. */
  requestPlacement(widget: WidgetReference, size: WidgetSize): Promise<boolean>;
}

export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface QrScanner {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Fills its parent, and reports the text of each QR code that it sees. */
  readonly Viewfinder: ComponentType<{ readonly onScan: (text: string) => void }>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface LegalUrls {
  readonly privacyPolicy: string;
  readonly termsOfUse: string;
}

/** What differs between production, development and tests. Each entry point hands one in. */
export interface AppServices extends WidgetServices {
  readonly sources: Readonly<Record<Provider, SourceProvider>>;
  readonly billing: Billing;
  readonly homeScreen: HomeScreen;
  readonly qrScanner: QrScanner;
  readonly crashReporter: CrashReporter;
  readonly legalUrls: LegalUrls;
}
