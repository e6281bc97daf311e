import { byteSize, countOf } from '@work-photos/shared/format/quantities';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { Switch } from 'react-native';
import { useLive } from '../../hooks/useLive';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import { palettes } from '../../theme/palettes';
import { usePalette } from '../../theme/usePalette';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { SettingRow } from './SettingRow';

const LABEL = 'Save a local copy of each photo';
const noCopies = { count: 0, bytes: 0 };
// A browser colours the knob of a switch that is on by a prop of its own.
const whiteKnob = {
  thumbColor: palettes.light.ground,
  activeThumbColor: palettes.light.ground,
};

export const LocalCopies = () => {
  const { user, unsent, photos, setKeepLocalCopy } = useWorkspace();
  const { keepLocalCopy } = useLive(user);
  const palette = usePalette();
  const { attempt } = useToast();
  const [{ count, bytes }, setUsage] = useState(noCopies);
  const [removing, setRemoving] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const measure = () =>
        void photos.localCopies().then(setUsage, () => setUsage(noCopies));
      measure();
      return unsent.subscribe(() => unsent.get().pending === 0 && measure());
    }, [photos, unsent]),
  );

  return (
    <>
      <SettingRow
        icon="smartphone"
        label={LABEL}
        detail="Kept inside this app after upload, never in your camera roll"
      >
        <Switch
          aria-label={LABEL}
          value={keepLocalCopy}
          onValueChange={(keep) => attempt(setKeepLocalCopy(keep))}
          trackColor={{ false: palette.outline, true: palette.accent }}
          hitSlop={12}
          {...whiteKnob}
        />
      </SettingRow>
      {count > 0 && (
        <SettingRow
          icon="hard-drive"
          label="Remove local copies"
          detail={`${countOf(count, 'photo')}, ${byteSize(bytes)}`}
          onPress={() => setRemoving(true)}
        />
      )}
      {removing && (
        <ConfirmSheet
          title="Remove local copies?"
          consequence={`This frees ${byteSize(bytes)} on this device. The photos stay on your server.`}
          action="Remove"
          onConfirm={() =>
            photos.removeLocalCopies().then(() => setUsage(noCopies))
          }
          onClose={() => setRemoving(false)}
        />
      )}
    </>
  );
};
