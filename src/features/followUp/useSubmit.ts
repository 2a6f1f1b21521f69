import { useEffect, useRef, useState } from 'react';

import { useDescribeFailure } from '@/i18n/describeFailure';
import { playSaveHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/overlay/Toast';

interface Submission {
  /** Ignores calls while `write` runs and after it has succeeded, so a double tap writes once. */
  submit: <Value>(write: () => Promise<Value>, onSuccess: (value: Value) => void) => Promise<void>;
  failureText: string | null;
}

export function useSubmit(): Submission {
  const describeFailure = useDescribeFailure();
  const isLocked = useRef(false);
  const [failureText, setFailureText] = useState<string | null>(null);

  // The user can leave the form while a write runs, and must still learn that it failed.
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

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
        const text = describeFailure(error, 'write');
        if (isMounted.current) setFailureText(text);
        else showToast(text, { isError: true });
      },
    );
  };

  return { submit, failureText };
}
