import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import FieldFrame, { type FieldLabels } from '../components/FieldFrame';
import Icon from '../components/Icon';
import type { IconName } from '../components/iconSet';
import Tappable from '../components/Tappable';
import { colors, space } from '../lib/theme';

interface PickerFieldProps extends FieldLabels {
  icon: IconName;
  value: string;
  detail?: string;
  placeholder: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export default function PickerField({
  icon,
  value,
  detail,
  placeholder,
  onPress,
  ...labels
}: PickerFieldProps): ReactNode {
  return (
    <FieldFrame {...labels}>
      <Tappable
        aria-label={`${labels.label}: ${[value || placeholder, detail].filter(Boolean).join(', ')}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.control}>
        <Icon name={icon} size={20} color={colors.quiet} />
        <View style={styles.words}>
          <AppText quiet={!value}>{value || placeholder}</AppText>
          {!!detail && (
            <AppText variant="small" quiet>
              {detail}
            </AppText>
          )}
        </View>
        <Icon name="chevron-down" size={20} color={colors.quiet} />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
});
