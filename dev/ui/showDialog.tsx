import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';

interface DialogOptions<Result> {
  title: string;
  closeLabel: string;
  renderBody(submit: (result: Result) => void): ReactNode;
}

/** Shows a stand-in for another Android app above this one. Resolves to undefined on a dismissal. */
export function showDialog<Result>({ title, closeLabel, renderBody }: DialogOptions<Result>) {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = 'system';
  dialog.ariaLabel = title;
  // Escape would otherwise also close the app's Modal underneath.
  dialog.addEventListener('keydown', (event) => event.stopPropagation());
  const root = createRoot(dialog);

  return new Promise<Result | undefined>((resolve) => {
    const submit = (result: Result) => {
      resolve(result);
      dialog.close();
    };
    dialog.addEventListener('close', () => {
      resolve(undefined);
      root.unmount();
      dialog.remove();
    });
    flushSync(() =>
      root.render(
        <>
          <header>
            <div>
              <h2>{title}</h2>
              <p>Preview stand-in, not part of the app</p>
            </div>
            <button className="text" data-testid="system-close" onClick={() => dialog.close()}>
              {closeLabel}
            </button>
          </header>
          {renderBody(submit)}
        </>,
      ),
    );
    dialog.showModal();
    dialog.focus();
  });
}
