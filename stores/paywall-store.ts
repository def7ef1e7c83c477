import { create } from 'zustand';

interface PaywallState {
  /** The action that opened the paywall. The paywall runs it after a purchase. */
  readonly pendingAction: (() => void) | null;
  readonly setPendingAction: (action: (() => void) | null) => void;
}

export const usePaywallStore = create<PaywallState>((set) => ({
  pendingAction: null,
  setPendingAction: (pendingAction) => set({ pendingAction }),
}));
