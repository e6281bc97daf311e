import { Button, TextInput } from '@mantine/core';
import { limits } from '@work-photos/shared/limits';
import { Notice } from '../components/Notice';

export interface ResetPageProps {
  state: 'form' | 'done' | 'invalid';
  error?: string;
}

export const ResetPage = ({ state, error }: ResetPageProps) => {
  switch (state) {
    case 'done':
      return (
        <Notice
          icon="tick"
          title="Your password is changed"
          advice="Open the app and sign in with the new password."
        />
      );
    case 'invalid':
      return (
        <Notice
          icon="clock"
          title="This reset link has expired or was already used"
          advice="Ask for a new one from the app's sign-in screen."
        />
      );
    case 'form':
      return (
        <Notice
          icon="lock"
          title="Choose a new password"
          advice={`Use at least ${limits.passwordMinLength} characters. Every device will have to sign in again.`}
        >
          <form method="post">
            <TextInput
              id="password"
              name="password"
              type="password"
              label="New password"
              autoComplete="new-password"
              minLength={limits.passwordMinLength}
              required
              withAsterisk={false}
              error={error}
              classNames={{ input: 'field', error: 'field-error' }}
            />
            <Button className="action" type="submit" fullWidth>
              Change password
            </Button>
          </form>
        </Notice>
      );
  }
};
