import {NO_FILTER} from '@local-plans/core/planFilter';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MapCanvas} from '../../components/map/MapCanvas';
import {useBottomSpace} from '../../hooks/useBottomSpace';
import {colors, sizes, space} from '../../theme';
import {EmptyState} from './EmptyState';
import {FilterBar} from './FilterBar';
import {FilterContext} from './FilterContext';
import {frameNearest} from './framing';
import {FreshnessNote} from './FreshnessNote';
import {MapDock} from './MapDock';
import {PlanList} from './PlanList';
import {useEmptyState} from './useEmptyState';
import {useMapPlans} from './useMapPlans';
import {usePins} from './usePins';

const SHORT_SCREEN = 720;
const TOOL_COLUMN_HEIGHT = 3 * (sizes.touch + space.ms);

/** The filter and the plans that pass it, as pins or as a list. */
export function PlanFinder({camera, here, isList, choice, tools, banner}) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const inset = {top: top + space.ms + sizes.touch, bottom: useBottomSpace()};
  const {height} = useWindowDimensions();
  const [filter, setFilter] = useState(NO_FILTER);
  const [notesHeight, setNotesHeight] = useState(0);
  const [dockHeight, setDockHeight] = useState(0);
  const covered = {
    top: notesHeight && notesHeight + space.md,
    right: space.ms + sizes.touch,
    bottom: dockHeight,
  };

  const {view} = camera;
  const found = useMapPlans(filter);
  const selection = usePins(found, view, choice);
  const emptyState = useEmptyState(found, isList ? null : view.bounds);
  // On a short screen, an empty state with the banner below it would cover a column of buttons.
  const isCrowded =
    emptyState && height - inset.top - inset.bottom - dockHeight < TOOL_COLUMN_HEIGHT;

  function openPin({id}) {
    camera.hold();
    selection.choose(id);
  }

  function showNearest() {
    const {center, zoom} = frameNearest(found.plans, view, covered);
    camera.moveTo(center, zoom);
  }

  const empty = emptyState && (
    <EmptyState
      state={emptyState}
      isShort={height < SHORT_SCREEN}
      onClearFilter={() => setFilter(NO_FILTER)}
      onShowNearest={showNearest}
    />
  );

  return (
    <>
      <View style={[styles.front, isList && styles.list, {paddingTop: top}]}>
        <FilterContext value={{filter, setFilter, found}}>
          <FilterBar ground={isList ? 'page' : 'map'} />
        </FilterContext>
        {isList ? (
          <PlanList
            found={found}
            empty={empty}
            tools={<View style={styles.toolRow}>{tools}</View>}
          />
        ) : (
          <View style={styles.row}>
            <View
              onLayout={({nativeEvent}) => setNotesHeight(nativeEvent.layout.height)}
              style={styles.notes}>
              <FreshnessNote found={found} />
            </View>
            <View style={isCrowded ? styles.toolRow : styles.toolColumn}>{tools}</View>
          </View>
        )}
      </View>

      <View aria-hidden={isList} inert={isList} style={StyleSheet.absoluteFill}>
        <MapCanvas
          ref={camera.ref}
          label={t('map.title')}
          center={view.center}
          zoom={view.zoom}
          inset={inset}
          pins={selection.pins}
          here={here}
          onMove={camera.onMove}
          onPinPress={openPin}
          onPress={() => selection.choose(null)}
        />
      </View>
      {!isList && (
        <MapDock selection={selection} camera={camera} covered={covered} onHeight={setDockHeight}>
          {empty}
          {banner}
        </MapDock>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  front: {zIndex: 1, pointerEvents: 'box-none'},
  list: {flex: 1, backgroundColor: colors.page, pointerEvents: 'auto'},
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.ms,
    pointerEvents: 'box-none',
  },
  toolColumn: {gap: space.sm},
  // Reversed, so that the switch between map and list stays in the same corner.
  toolRow: {flexDirection: 'row-reverse', gap: space.sm},
  notes: {flex: 1, gap: space.sm, pointerEvents: 'box-none'},
});
