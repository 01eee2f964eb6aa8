import type { IncomingHandlers } from './incoming';

export function watchIncoming({ onFile, onText, longestFieldText }: IncomingHandlers): () => void {
  function receive(event: Event, transfer: DataTransfer | null): void {
    const file = transfer?.files[0];
    const text = transfer?.getData('text/plain') ?? '';
    const isForField = event.target instanceof HTMLTextAreaElement && text.length <= longestFieldText;
    // A spreadsheet copies a picture of the cells along with their text.
    const isFile = file && !(text && file.type.startsWith('image/'));
    if (!isFile && (isForField || !text)) return;
    event.preventDefault();
    if (isFile) onFile({ name: file.name, uri: '', file });
    else onText(text);
  }

  const controller = new AbortController();
  const { signal } = controller;
  document.addEventListener('dragover', (event) => event.preventDefault(), { signal });
  document.addEventListener('drop', (event) => receive(event, event.dataTransfer), { signal });
  document.addEventListener('paste', (event) => receive(event, event.clipboardData), { signal });
  return () => controller.abort();
}
