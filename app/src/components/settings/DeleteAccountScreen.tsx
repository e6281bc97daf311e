import { useState } from 'react';
import { View } from 'react-native';
import { engine } from '../../atoms/engine';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../hooks/useWorkspace';
import { column, widths } from '../../theme/metrics';
import { Button } from '../ui/Button';
import { HeaderBar } from '../ui/HeaderBar';
import { Screen } from '../ui/Screen';
import { ScrollingForm } from '../ui/ScrollingForm';
import { TextField } from '../ui/TextField';
import { ThemedText } from '../ui/ThemedText';

export const DeleteAccountScreen = () => {
  const { email } = useLive(useWorkspace().user);
  const [typed, setTyped] = useState('');
  const { run, busy, error } = useAction();
  return (
    <Screen>
      <View style={column(widths.form)}>
        <HeaderBar title="Delete account" />
      </View>
      <ScrollingForm>
        <ThemedText>
          {`This deletes every session, photo, note and link of ${email}, from the server and from this device, with any photos that have not uploaded. Links stop working at once.`}
        </ThemedText>
        <ThemedText kind="strong">This cannot be undone.</ThemedText>
        <TextField
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
          error={error}
        />
        <Button
          look="danger"
          label="Delete my account and all data"
          busy={busy}
          disabled={typed.trim() !== 'DELETE'}
          onPress={() => run(() => engine.deleteAccount())}
        />
      </ScrollingForm>
    </Screen>
  );
};
