import {memo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Bell} from '../notices/Bell';
import {FilterSheet} from './FilterSheet';
import {QuickFilters} from './QuickFilters';

/** The row of chips above the plans, and the sheet that its first one opens. */
export const FilterBar = memo(function FilterBar({ground}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <View style={styles.row}>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.bar}
          contentContainerStyle={styles.chips}>
          <QuickFilters ground={ground} onOpen={() => setOpen(true)} />
        </ScrollView>
        <Bell kind="floating" />
      </View>
      <FilterSheet visible={isOpen} onClose={() => setOpen(false)} />
    </>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.ms},
  bar: {flex: 1},
  // The padding keeps the chips' shadows from being cut off.
  chips: {gap: space.sm, padding: space.ms, paddingBottom: 14},
});
