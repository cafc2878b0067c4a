import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastMessage } from '@/components/ui/toast';
import { useRequiredContext } from '@/providers/required-context';

const DURATIONS_MS: Record<ToastMessage['kind'], number> = {
  success: 2500,
  info: 5000,
  error: 6000,
};

type ShowToast = (message: ToastMessage) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), DURATIONS_MS[message.kind]);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && <Toast message={message} onDismiss={() => setMessage(null)} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
