import type { PrintedDocument } from './print';

// Nobody sees the frame, and laying a long report out for the screen takes as long as doing so for paper.
const ONLY_ON_PAPER = '<style media="screen">body { display: none }</style>';

/** Opens the print dialog, which also saves as PDF. In a browser, expo-print would print the app's own page. */
export async function printToPdf({ title, html }: PrintedDocument): Promise<undefined> {
  const srcdoc = html.replace('</head>', `${ONLY_ON_PAPER}</head>`);
  const frame = Object.assign(document.createElement('iframe'), { title, srcdoc, inert: true });
  // Firefox and Safari print nothing of a frame that is not laid out.
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  // Chromium names the file after the page around the frame.
  const appTitle = document.title;
  document.title = title;
  frame.contentWindow?.addEventListener('afterprint', () => {
    document.title = appTitle;
    setTimeout(() => frame.remove());
  });
  frame.contentWindow?.print();
  return undefined;
}
