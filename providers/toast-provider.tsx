import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastMessage } from '@/components/ui/toast';
import { useLock } from '@/providers/lock-provider';
import { useRequiredContext } from '@/providers/required-context';

const DURATIONS_MS: Record<ToastMessage['kind'], number> = {
  success: 2500,
  info: 5000,
  error: 6000,
};

const MessageContext = createContext<ToastMessage | null>(null);
const SetMessageContext = createContext<((message: ToastMessage | null) => void) | null>(null);

/** Holds the message. ToastHost draws it, lower in the tree, where the lock screen covers it. */
export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<ToastMessage | null>(null);
  return (
    <SetMessageContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </SetMessageContext>
  );
}

/** While the app is locked, a message is neither announced nor timed out. */
export function ToastHost(): ReactNode {
  const message = use(MessageContext);
  const setMessage = useRequiredContext(SetMessageContext, 'ToastProvider');
  const { isLocked } = useLock();

  useEffect(() => {
    if (!message || isLocked) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(
      () => setMessage(null),
      DURATIONS_MS[message.isBrief ? 'success' : message.kind],
    );
    return () => clearTimeout(timer);
  }, [message, isLocked, setMessage]);

  return message && <Toast message={message} onDismiss={() => setMessage(null)} />;
}

export function useToast(): (message: ToastMessage) => void {
  return useRequiredContext(SetMessageContext, 'ToastProvider');
}
