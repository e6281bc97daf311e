import { zodResolver } from '@hookform/resolvers/zod';
import { limits } from '@work-photos/shared/limits';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { authAtom } from '../../atoms/authAtom';
import { engine } from '../../atoms/engine';
import { fixedServerUrl, suggestedServerUrl } from '../../device/serverUrl';
import { useAction } from '../../hooks/useAction';
import { Button } from '../ui/Button';
import { GlyphButton } from '../ui/GlyphButton';
import { Notice } from '../ui/Notice';
import { Problem } from '../ui/Problem';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScrollingForm } from '../ui/ScrollingForm';
import { ThemedText } from '../ui/ThemedText';
import { AccountField } from './AccountField';
import {
  accountModes,
  type AccountMode,
  type AccountValues,
} from './accountModes';
import { Masthead } from './Masthead';

const resetAnswers = {
  email:
    'If that address has an account, a reset link is on its way. It works for one hour.',
  operator:
    'This server sends no email. Ask whoever runs the server for a reset link.',
};

export const AccountScreen = () => {
  const auth = useAtomValue(authAtom);
  const last = auth.status === 'signedOut' ? auth : null;
  const [mode, setMode] = useState<AccountMode>('signIn');
  const [triedMode, setTriedMode] = useState<AccountMode | null>(null);
  const [passwordShown, setPasswordShown] = useState(false);
  const [resetAnswer, setResetAnswer] = useState<string | null>(null);
  const { run, busy, error } = useAction();
  const { title, action, schema } = accountModes[mode];
  const { control, handleSubmit, setFocus, clearErrors } =
    useForm<AccountValues>({
      resolver: zodResolver(schema),
      defaultValues: {
        serverUrl:
          fixedServerUrl ?? last?.serverUrl ?? suggestedServerUrl ?? '',
        email: '',
        password: '',
      },
    });

  const send = async ({ serverUrl, ...account }: AccountValues) => {
    setTriedMode(mode);
    if (mode === 'reset')
      setResetAnswer(
        resetAnswers[await engine.requestReset(serverUrl, account.email)],
      );
    else await engine[mode](serverUrl, account);
  };
  const submit = () => run(handleSubmit(send));
  const switchTo = (next: AccountMode) => () => {
    clearErrors();
    setResetAnswer(null);
    setMode(next);
  };

  return (
    <Screen>
      <ScrollingForm>
        <Masthead />
        <ThemedText role="heading" kind="title">
          {title}
        </ThemedText>
        {last?.expired && mode === 'signIn' && (
          <Notice
            icon="log-out"
            text="You were signed out"
            detail="Anything not yet sent is safe on this device, and goes up when you sign in."
          />
        )}
        {/* A browser's address is fixed, and shows only in the error that refuses it. */}
        <AccountField
          control={control}
          name="serverUrl"
          label="Server address"
          errorOnly={fixedServerUrl !== null}
          placeholder="photos.example.com"
          inputMode="url"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('email')}
        />
        <AccountField
          control={control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          textContentType="username"
          returnKeyType={mode === 'reset' ? 'send' : 'next'}
          onSubmitEditing={
            mode === 'reset' ? submit : () => setFocus('password')
          }
        />
        {mode !== 'reset' && (
          <AccountField
            control={control}
            name="password"
            label="Password"
            hint={
              mode === 'signUp'
                ? `At least ${limits.passwordMinLength} characters`
                : undefined
            }
            secureTextEntry={!passwordShown}
            autoComplete={
              mode === 'signUp' ? 'new-password' : 'current-password'
            }
            returnKeyType="go"
            onSubmitEditing={submit}
            trailing={
              <GlyphButton
                icon={passwordShown ? 'eye-off' : 'eye'}
                label={passwordShown ? 'Hide what I type' : 'Show what I type'}
                tone="quiet"
                onPress={() => setPasswordShown(!passwordShown)}
              />
            }
          />
        )}
        <Problem text={triedMode === mode ? error : null} />
        {resetAnswer && <Notice icon="mail" tone="accent" text={resetAnswer} />}
        <Button label={action} busy={busy} onPress={submit} />
        {mode === 'signIn' ? (
          <Row spread wrap>
            <Button
              look="plain"
              label="Create an account"
              onPress={switchTo('signUp')}
            />
            <Button
              look="plain"
              label="Reset password"
              onPress={switchTo('reset')}
            />
          </Row>
        ) : (
          <Button
            look="plain"
            label="Back to sign in"
            onPress={switchTo('signIn')}
          />
        )}
      </ScrollingForm>
    </Screen>
  );
};
