import { useRef, useState } from 'react';

import { describeError } from '@Domain/Errors/userFacingError';
import { yieldToEventLoop } from '@Store/commitInBatches';

import { useReloadLock } from './useReloadLock';

export interface TransferFailure {
  title: string;
  message: string;
}

export interface Transfer {
  isRunning: boolean;
  /** From 0 to 1. */
  progress: number;
  /** Why the last operation failed. */
  failure?: TransferFailure;
  /** Does nothing while another operation runs. */
  runOperation: (
    failureTitle: string,
    operation: (onProgress: (progress: number) => void) => Promise<void>,
  ) => Promise<void>;
}

/** The state of one long read or write of an import or a restore. */
export function useTransfer(): Transfer {
  const [state, setState] = useState<Omit<Transfer, 'runOperation'>>({
    isRunning: false,
    progress: 0,
  });
  const isLocked = useRef(false);
  useReloadLock(state.isRunning);

  const runOperation: Transfer['runOperation'] = async (failureTitle, operation) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setState({ isRunning: true, progress: 0 });
    let failure: TransferFailure | undefined;
    try {
      // The running state renders before synchronous work blocks the thread.
      await yieldToEventLoop();
      await operation((progress) => setState({ isRunning: true, progress }));
    } catch (error) {
      failure = { title: failureTitle, message: describeError(error) };
    }
    isLocked.current = false;
    setState({ isRunning: false, progress: 0, failure });
  };

  return { ...state, runOperation };
}
