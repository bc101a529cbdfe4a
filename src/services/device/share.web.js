// In a browser, a file is downloaded and a PDF goes through the print dialog.
import { typeOfFile } from './fileTypes';

const DOWNLOAD_GRACE_MS = 60_000;

let printFrame;

export async function shareFile({ fileName, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: typeOfFile(fileName).mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export async function sharePdf({ fileStem, html }) {
  printFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    title: 'PDF',
    tabIndex: -1,
    ariaHidden: 'true',
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  printFrame = frame;
  await new Promise((resolve) => document.body.appendChild(frame).addEventListener('load', resolve));
  await Promise.all([...frame.contentDocument.fonts].map((font) => font.load()));

  // Browsers name the file after the outer page's title.
  const { title } = document;
  document.title = fileStem;
  frame.contentWindow.print();
  document.title = title;
}

export async function shareMessage(text) {
  if (!navigator.share) return false;
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return true;
}
