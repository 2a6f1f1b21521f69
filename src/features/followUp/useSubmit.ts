import { useRef, useState } from 'react';

import { useDescribeFailure } from '@/i18n/describeFailure';
import { playSaveHaptic } from '@/ui/haptics';

interface Submission {
  /** Ignores calls while `write` runs and after it has succeeded, so a double tap writes once. */
  submit: <Value>(write: () => Promise<Value>, onSuccess: (value: Value) => void) => Promise<void>;
  failureText: string | null;
}

export function useSubmit(): Submission {
  const describeFailure = useDescribeFailure();
  const isLocked = useRef(false);
  const [failureText, setFailureText] = useState<string | null>(null);

  const submit: Submission['submit'] = async (write, onSuccess) => {
    if (isLocked.current) return;
    isLocked.current = true;
    setFailureText(null);
    await write().then(
      (value) => {
        playSaveHaptic();
        onSuccess(value);
      },
      (error: unknown) => {
        isLocked.current = false;
        setFailureText(describeFailure(error, 'write'));
      },
    );
  };

  return { submit, failureText };
}
