import type { ReactElement, ReactNode } from 'react';
import { createStore, useStore } from 'zustand';

interface Dialog {
  title: string;
  layout: 'alert' | 'sheet';
  content: ReactNode;
}

const dialogQueue = createStore<Dialog[]>(() => []);

/** Queues a dialog, and resolves to the value that its content passes to `close`. */
export function showDialog<Result>(
  title: string,
  layout: Dialog['layout'],
  renderContent: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  return new Promise((resolve) => {
    const content = renderContent((result) => {
      dialogQueue.setState((dialogs) => dialogs.slice(1), true);
      resolve(result);
    });
    dialogQueue.setState((dialogs) => [...dialogs, { title, layout, content }], true);
  });
}

export function SystemDialog(): ReactElement | null {
  const [dialog] = useStore(dialogQueue);
  if (dialog === undefined) {
    return null;
  }

  return (
    <div className={`preview-ui system-backdrop ${dialog.layout}`}>
      <div role="dialog" aria-label={dialog.title} className="system-dialog">
        <h2>{dialog.title}</h2>
        {dialog.content}
      </div>
    </div>
  );
}
