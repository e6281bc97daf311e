import { useSetAtom } from 'jotai';
import { messageOf } from '../api/failures';
import { toastAtom } from '../atoms/toastAtom';

export const useToast = () => {
  const show = useSetAtom(toastAtom);
  return {
    show,
    /** Lets work run on, and says so if it fails. */
    attempt: (work: Promise<unknown>) =>
      void work.catch((error: unknown) => show({ text: messageOf(error) })),
  };
};
