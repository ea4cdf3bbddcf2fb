import { createRequiredContext } from './createRequiredContext';

export interface DialogRequest<Value extends string = string> {
  title: string;
  message?: string;
  /** The first action is the primary one. */
  actions: { value: Value; label: string; isDestructive?: boolean }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

/** Resolves with the chosen action's value, or `undefined` if the user cancels. */
export type ShowDialog = <Value extends string>(
  request: DialogRequest<Value>,
) => Promise<Value | undefined>;

export const [DialogContext, useDialog] = createRequiredContext<ShowDialog>('DialogContext');
