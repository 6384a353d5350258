import {memo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {sizes, space} from '../../theme';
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
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: space.ms},
  // The chips run under the bell as far as its middle, which hides where they are cut off.
  bar: {flex: 1, marginRight: -sizes.touch / 2},
  // The padding keeps the chips' shadows whole, and lets the last one scroll clear of the bell.
  chips: {gap: space.sm, padding: space.ms, paddingRight: space.xl, paddingBottom: 14},
});
