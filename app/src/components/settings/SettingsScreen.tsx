import { router } from 'expo-router';
import { View } from 'react-native';
import { appVersion } from '../../device/appSettings';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../hooks/useWorkspace';
import { widths } from '../../theme/metrics';
import { SyncSummary } from '../shell/SyncSummary';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScrollingForm } from '../ui/ScrollingForm';
import { ThemedText } from '../ui/ThemedText';
import { LocalCopies } from './LocalCopies';
import { SettingRow } from './SettingRow';
import { SignOutRow } from './SignOutRow';

export const SettingsScreen = () => {
  const { user, serverUrl } = useWorkspace();
  return (
    <Screen>
      <ScrollingForm maxWidth={widths.reading}>
        <View>
          <Row spread wrap>
            <ThemedText role="heading" kind="display">
              Settings
            </ThemedText>
            <SyncSummary />
          </Row>
          <SettingRow
            icon="user"
            label={useLive(user).email}
            detail={serverUrl}
          />
          <SettingRow
            icon="link"
            label="Shared links"
            detail="Copy or revoke the links that still work"
            onPress={() => router.navigate('/links')}
          />
          <LocalCopies />
          <SignOutRow />
          <SettingRow
            icon="trash-2"
            tone="danger"
            label="Delete my account and all data"
            onPress={() => router.navigate('/delete-account')}
          />
        </View>
        <ThemedText kind="small" tone="quiet">
          {`Work Photo Organizer, version ${appVersion}\nPlace names from GeoNames (CC BY 4.0)`}
        </ThemedText>
      </ScrollingForm>
    </Screen>
  );
};
