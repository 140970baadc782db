import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { Chip } from './Chip';

interface Props<Value> {
  label: string;
  options: readonly Value[];
  labelOf: (option: Value) => string;
  chosen: Value | undefined;
  onChoose: (option: Value) => void;
}

/** One line of chips, which scrolls past the page's margins. */
export function ChipChoice<Value extends string | number>({
  label,
  options,
  labelOf,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.chips}
    >
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          label={labelOf(option)}
          isChosen={option === chosen}
          onPress={() => onChoose(option)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.page },
  chips: { gap: space.sm, paddingHorizontal: space.page },
});
