import { createContext } from 'react';
import { useRequiredContext } from './requiredContext';

export interface Toast {
  message: string;
  /** A toast with an action goes when its screen does, so that it cannot act under another. */
  action?: { label: string; onPress(): void };
  /** Goes as soon as one without an action, for an action that is only a shortcut. */
  isBrief?: boolean;
  /** Raised by a screen that is about to close. */
  isForNextScreen?: boolean;
}

export interface Question<Answer> {
  title: string;
  message?: string;
  /** A destructive answer shows in red, and gives haptic feedback when chosen. */
  answers: { label: string; value: Answer; isDestructive?: boolean }[];
  cancelLabel?: string;
}

export interface WorkProgress {
  label: string;
  fraction: number;
  onCancel?(): void;
}

export interface Feedback {
  /** Undefined hides it again. */
  showProgress(progress: WorkProgress | undefined): void;
  toast(toast: Toast): void;
  /** For what opens where the toast lies. */
  hideToast(): void;
  /** Resolves with undefined when the user cancels. */
  ask<Answer>(question: Question<Answer>): Promise<Answer | undefined>;
  /** Asks before something destructive. */
  confirm(question: Omit<Question<never>, 'answers'> & { confirmLabel: string }): Promise<boolean>;
}

export const FeedbackContext = createContext<Feedback | undefined>(undefined);

export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext);
}
