import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { adviceFor } from '@/lib/errors';

export interface Toast {
  message: string;
  kind: 'success' | 'failure' | 'note';
  action?: { label: string; onPress(): void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(kind: Toast['kind'], message: string, action?: Toast['action']): void {
  useToast.setState({ toast: { kind, message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showFailure(message: string, error: unknown): void {
  showToast('failure', `${message} ${adviceFor(error)}`);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
