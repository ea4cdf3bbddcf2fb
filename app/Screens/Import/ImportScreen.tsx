import { useState, type ReactNode } from 'react';

import { TransferProgress } from '@Components/Transfer/TransferProgress';
import { useRuntime } from '@Contexts/RuntimeContext';
import { selectDefaultLists, type ImportSelection } from '@Domain/Import/planImport';
import type { ImportSummary } from '@Domain/Import/summarizeImport';
import { useTransfer } from '@Hooks/useTransfer';
import { importTasks } from '@Store/importTasks';

import { ImportSuccess } from './Components/ImportSuccess';
import { ListStep } from './Components/ListStep';
import { PreviewStep } from './Components/PreviewStep';
import { SourceStep } from './Components/SourceStep';

type ImportState =
  | { step: 'source' }
  | { step: 'lists' | 'preview'; selection: ImportSelection }
  | { step: 'success'; summary: ImportSummary };

export function ImportScreen(): ReactNode {
  const runtime = useRuntime();
  const transfer = useTransfer();
  const [state, setState] = useState<ImportState>({ step: 'source' });

  function confirmImport(selection: ImportSelection): void {
    void transfer.runOperation('The import didn’t finish', async (onProgress) =>
      setState({ step: 'success', summary: await importTasks(runtime, selection, onProgress) }),
    );
  }

  if (transfer.isRunning)
    return <TransferProgress title="Importing" progress={transfer.progress} />;
  switch (state.step) {
    case 'source':
      return (
        <SourceStep
          onRead={(content) => setState({ step: 'lists', selection: selectDefaultLists(content) })}
        />
      );
    case 'lists':
      return (
        <ListStep
          selection={state.selection}
          onChange={(selection) => setState({ step: 'lists', selection })}
          onBack={() => setState({ step: 'source' })}
          onContinue={() => setState({ ...state, step: 'preview' })}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          selection={state.selection}
          failure={transfer.failure}
          onBack={() => setState({ ...state, step: 'lists' })}
          onConfirm={() => confirmImport(state.selection)}
        />
      );
    case 'success':
      return <ImportSuccess summary={state.summary} />;
  }
}
