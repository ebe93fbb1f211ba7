import type { Printer } from '../types';

function loadFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  // Without `allow-scripts`, nothing in `html` can run. `print()` needs `allow-modals`.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  // Firefox prints a blank page for a frame with `display: none`.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.srcdoc = html;

  return new Promise(resolve => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

export function createWebPrinter(): Printer {
  return {
    async printHtml(html, jobName) {
      const frame = await loadFrame(html);
      const frameWindow = frame.contentWindow;
      if (frameWindow === null) {
        throw new Error('The print frame has no window');
      }
      await frameWindow.document.fonts.ready;

      // Browsers name the saved PDF after the title of the top-level page.
      const previousTitle = document.title;
      document.title = jobName;
      // Not every browser sends `afterprint`, but the next input also means the dialog has closed.
      const cleanup = new AbortController();
      const { signal } = cleanup;
      const removeFrame = () => {
        cleanup.abort();
        document.title = previousTitle;
        frame.remove();
      };
      frameWindow.addEventListener('afterprint', removeFrame, { signal });
      window.addEventListener('pointerdown', removeFrame, { signal, capture: true });
      window.addEventListener('keydown', removeFrame, { signal, capture: true });
      frameWindow.print();
    },
  };
}
