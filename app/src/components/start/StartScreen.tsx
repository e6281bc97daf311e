import { derivedTitle } from '@work-photos/shared/rules/title';
import {
  addressField,
  faultIn,
  titleField,
} from '@work-photos/shared/schemas/fields';
import { router } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, View, type TextInput } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAction } from '../../hooks/useAction';
import { useLive } from '../../hooks/useLive';
import { useSite } from '../../hooks/useSite';
import { useWorkspace } from '../../hooks/useWorkspace';
import { cameraRoute } from '../camera/cameraRoute';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { GlyphButton } from '../ui/GlyphButton';
import { goBack } from '../ui/goBack';
import { Problem } from '../ui/Problem';
import { Row } from '../ui/Row';
import { Screen } from '../ui/Screen';
import { ScrollingForm } from '../ui/ScrollingForm';
import { StatusLine } from '../ui/StatusLine';
import { TextField } from '../ui/TextField';
import { ThemedText } from '../ui/ThemedText';
import { DiscardGuard } from './DiscardGuard';
import { SiteStatus } from './SiteStatus';

export const StartScreen = () => {
  const { sessions } = useWorkspace();
  const { site, searching } = useSite();
  const [endsAnother] = useState(useLive(sessions.activeId) !== null);
  const { bottom } = useSafeAreaInsets();
  const { run, busy, error } = useAction();
  // Null until typed, so that a late answer fills only what the user has not touched.
  const [typedAddress, setTypedAddress] = useState<string | null>(null);
  const [typedTitle, setTypedTitle] = useState<string | null>(null);

  const fix = site?.fix ?? null;
  const earlierAddress = useMemo(
    () => fix && sessions.earlierAddressAt(fix),
    [sessions, fix],
  );
  const address = typedAddress ?? site?.address ?? '';
  const hasAddress = address.trim() !== '';
  const title =
    typedTitle ??
    (hasAddress ? derivedTitle({ address, lat: null, lng: null }) : '');
  const addressError = faultIn(addressField, address);
  const titleError = typedTitle === null ? null : faultIn(titleField, title);

  const addressInput = useRef<TextInput>(null);
  const mustType =
    !searching &&
    !site?.address &&
    !earlierAddress &&
    typedAddress === null &&
    typedTitle === null;
  useEffect(() => {
    if (mustType) addressInput.current?.focus();
  }, [mustType]);

  const start = async () => {
    const locationSource = address === site?.address ? 'gps' : 'manual';
    router.replace(
      cameraRoute(
        await sessions.start({
          address,
          title: typedTitle,
          fix,
          locationSource,
        }),
      ),
    );
  };

  return (
    <Screen belowStatusBar={Platform.OS === 'ios'}>
      <ScrollingForm>
        <View>
          <Row spread style={{ marginRight: -12 }}>
            <ThemedText role="heading" kind="display">
              Start session
            </ThemedText>
            <GlyphButton
              icon="x"
              label="Cancel"
              tone="quiet"
              onPress={goBack}
            />
          </Row>
          <View role="status">
            <SiteStatus site={site} searching={searching} />
          </View>
        </View>
        <TextField
          wraps
          ref={addressInput}
          label="Address"
          placeholder="Street and town"
          hint={
            site?.address && typedAddress === null
              ? 'Add the street in front, if you like'
              : undefined
          }
          autoCapitalize="words"
          value={address}
          onChangeText={setTypedAddress}
          error={addressError}
        />
        {earlierAddress && earlierAddress !== address ? (
          <Button
            look="secondary"
            icon="rotate-ccw"
            label={`Use ${earlierAddress}`}
            onPress={() => setTypedAddress(earlierAddress)}
          />
        ) : null}
        <TextField
          wraps
          selectTextOnFocus={typedTitle === null}
          label="Title"
          placeholder="Same as the address"
          value={title}
          onChangeText={setTypedTitle}
          error={titleError}
        />
        {endsAnother && (
          <StatusLine
            icon="info"
            text="Starting ends the session that is active now"
          />
        )}
        <Problem text={error} />
      </ScrollingForm>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <BottomBar padded>
          <Button
            icon="camera"
            label="Start"
            busy={busy}
            disabled={!hasAddress || Boolean(addressError ?? titleError)}
            style={{ flex: 1 }}
            onPress={() => run(start)}
          />
        </BottomBar>
      </KeyboardStickyView>
      <DiscardGuard typed={Boolean(typedAddress || typedTitle)} />
    </Screen>
  );
};
