import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Tappable from '../components/Tappable';
import TextField from '../components/TextField';
import { colors, radius, size, space } from '../lib/theme';

interface QuestionComposerProps {
  draft: string;
  onChange: (text: string) => void;
  onSend: () => void;
  fault: string | undefined;
  /** "3 of 5 left" */
  counter: string | undefined;
  waiting: boolean;
  /** The field stays open, so that a question can be typed now and sent later. */
  disabled: boolean;
}

export default function QuestionComposer({
  draft,
  onChange,
  onSend,
  fault,
  counter,
  waiting,
  disabled,
}: QuestionComposerProps): ReactNode {
  const blocked = disabled || waiting || !draft.trim();
  return (
    <>
      {!!counter && (
        <AppText variant="label" quiet aria-live="polite">
          {counter}
        </AppText>
      )}
      <View style={styles.line}>
        <View style={styles.field}>
          <TextField
            label="Your question"
            labelHidden
            placeholder="Ask here…"
            enterKeyHint="send"
            value={draft}
            error={fault}
            onChangeText={onChange}
            onSubmitEditing={blocked ? undefined : onSend}
          />
        </View>
        <Tappable
          aria-label="Send"
          aria-busy={waiting}
          disabled={blocked}
          onPress={onSend}
          style={[styles.send, !!fault && styles.besideField]}>
          {waiting ? (
            <ActivityIndicator color={colors.page} aria-hidden />
          ) : (
            <Icon name="arrow-up" color={colors.page} />
          )}
        </Tappable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.s },
  field: { flex: 1 },
  besideField: { alignSelf: 'flex-start' },
  send: {
    width: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
});
