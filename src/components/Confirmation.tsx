import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useState,
} from 'react';
import { useToast } from '../hooks/useToast';
import { Button } from './Button';
import { Hint } from './Hint';
import { Sheet } from './Sheet';

interface Question {
  title: string;
  consequence: string;
  confirmLabel: string;
  /** If it rejects, the reason is shown in a toast. */
  onConfirm: () => unknown;
}

const AskContext = createContext<(question: Question) => void>(() => {});

/** Asks before something that cannot be undone. */
export function useConfirm(): (question: Question) => void {
  return use(AskContext);
}

export function ConfirmationHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const toast = useToast();
  const [question, setQuestion] = useState<Question>();

  async function confirm(): Promise<void> {
    setQuestion(undefined);
    await question?.onConfirm();
  }

  return (
    <AskContext value={setQuestion}>
      {children}
      {question && (
        <Sheet title={question.title} onClose={() => setQuestion(undefined)}>
          <Hint variant="body">{question.consequence}</Hint>
          <Button
            label={question.confirmLabel}
            onPress={() => confirm().catch(toast.failure)}
          />
        </Sheet>
      )}
    </AskContext>
  );
}
