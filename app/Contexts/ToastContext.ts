import { createRequiredContext } from './createRequiredContext';

export interface ToastRequest {
  message: string;
  description?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const [ToastContext, useToast] =
  createRequiredContext<(request: ToastRequest) => void>('ToastContext');
