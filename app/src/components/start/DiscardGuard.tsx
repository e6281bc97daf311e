import { useNavigation } from 'expo-router';
import {
  usePreventRemove,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Asks before the Start form is left with something typed in it. */
export const DiscardGuard = ({ typed }: { typed: boolean }) => {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  // Starting the session replaces the form with the camera.
  usePreventRemove(typed, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : setExit(action),
  );
  return (
    exit && (
      <ConfirmSheet
        title="Leave without starting?"
        consequence="The address and title that you typed are not kept."
        action="Leave"
        onConfirm={async () => navigation.dispatch(exit)}
        onClose={() => setExit(null)}
      />
    )
  );
};
