import type { PickedDocument } from './pickFile';

export interface IncomingHandlers {
  onFile(file: PickedDocument): void;
  onText(text: string): void;
  /** Longer text is handed to `onText` even when it is pasted into a field. */
  longestFieldText: number;
}

/** Hands over what is dropped on or pasted into the page. A phone has no page, only its picker and Paste. */
export function watchIncoming(_handlers: IncomingHandlers): (() => void) | undefined {
  return undefined;
}
