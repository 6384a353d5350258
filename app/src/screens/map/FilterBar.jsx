import {memo, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../theme';
import {FilterSheet} from './FilterSheet';
import {QuickFilters} from './QuickFilters';

/** The row of chips above the plans, and the sheet that its first one opens. */
export const FilterBar = memo(function FilterBar({ground}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}>
        <QuickFilters ground={ground} onOpen={() => setOpen(true)} />
      </ScrollView>
      <FilterSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
});

const styles = StyleSheet.create({
  bar: {flexGrow: 0, flexShrink: 0},
  // The padding keeps the chips' shadows from being cut off.
  chips: {gap: space.sm, padding: space.ms, paddingBottom: 14},
});
