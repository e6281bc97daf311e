import { limits } from '@work-photos/shared/limits';
import { faultIn, titleField } from '@work-photos/shared/schemas/fields';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useAutosave } from '../../hooks/useAutosave';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SessionView } from '../../sync/views';
import { usePalette } from '../../theme/usePalette';
import { GlyphButton } from '../ui/GlyphButton';
import { GrowingInput } from '../ui/GrowingInput';
import { Problem } from '../ui/Problem';

const LONG_TITLE = 36;

export const TitleEditor = ({ session }: { session: SessionView }) => {
  const { sessions } = useWorkspace();
  const { attempt } = useToast();
  const palette = usePalette();
  const field = useRef<TextInput>(null);
  const { input, draft, overflow } = useAutosave({
    stored: { text: session.title },
    maxLength: limits.titleLength,
    // Erasing the title must not leave its first letter behind as the saved one.
    save: (text, from) =>
      attempt(sessions.setTitle(session.id, text.trim() ? text : from.text)),
  });

  return (
    <View>
      <View style={styles.line}>
        <View
          role="heading"
          aria-label={session.title}
          style={[
            styles.title,
            { borderColor: draft ? palette.accent : 'transparent' },
          ]}
        >
          <GrowingInput
            wraps
            ref={field}
            aria-label="Title"
            kind={
              (draft?.from.text ?? session.title).length > LONG_TITLE
                ? 'title'
                : 'display'
            }
            scrollEnabled={false}
            style={styles.input}
            {...input}
          />
        </View>
        <GlyphButton
          icon="edit-2"
          label="Rename"
          tone="quiet"
          onPress={() => field.current?.focus()}
        />
      </View>
      <Problem text={faultIn(titleField, input.value) ?? overflow} />
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', marginRight: -12 },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 2,
  },
  input: { padding: 0, paddingTop: 4, paddingBottom: 4 },
});
