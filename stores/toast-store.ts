import { create } from 'zustand';

export interface Toast {
  readonly message: string;
  readonly tone: 'info' | 'success' | 'error';
}

export const useToastStore = create<{ readonly toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast. `message` is already translated. */
export function showToast(message: string, tone: Toast['tone'] = 'info'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
