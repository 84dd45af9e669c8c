import type { PlanDocument } from '@countdown/core';

let lastFrame: HTMLIFrameElement | undefined;

/** The frame stays until the next print, since some browsers return before they have read it. */
export async function printDocument({ name, html }: PlanDocument): Promise<void> {
  lastFrame?.remove();
  const frame = document.createElement('iframe');
  lastFrame = frame;
  frame.title = name;
  frame.srcdoc = html;
  frame.tabIndex = -1;
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; top: 0; width: 0; height: 0; border: 0';
  await new Promise(resolve => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser writes the PDF from its print dialog. */
export const savePdf = printDocument;
