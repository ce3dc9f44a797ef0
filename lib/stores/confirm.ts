import { t } from 'i18next';
import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface OpenQuestion extends Question {
  answer(agreed: boolean): void;
}

export const useQuestion = create<{ current: OpenQuestion | null }>(() => ({ current: null }));

/** Asks in a dialog. Closing it, or a newer question, counts as no. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().current?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed: boolean): void {
      useQuestion.setState({ current: null });
      resolve(agreed);
    }
    useQuestion.setState({ current: { ...question, answer } });
  });
}

/** Resolves to true if the user confirms discarding unsaved edits. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    action: t('common.discard.action'),
    cancelLabel: t('common.discard.cancel'),
    destructive: true,
  });
}
