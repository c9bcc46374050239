import {
  createContext,
  use,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { ToastMessage, type ToastMessageProps } from '../components';

type ShowToast = (message: string, variant?: ToastMessageProps['variant']) => void;

const DURATIONS_MS = { success: 2500, failure: 6000 };

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastMessageProps | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, variant = 'success') => setToast({ message, variant }),
    [],
  );

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.variant]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastMessage key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) {
    throw new Error('useToast requires a ToastProvider ancestor');
  }
  return showToast;
}
