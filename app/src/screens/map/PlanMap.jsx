import {NO_FILTER} from '@local-plans/core/planFilter';
import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {MapCanvas} from '../../components/map/MapCanvas';
import {useBottomSpace} from '../../hooks/useBottomSpace';
import {selectUser} from '../../store/session';
import {colors, sizes, space} from '../../theme';
import {homeOf} from '../../utils/homeOf';
import {EmptyState} from './EmptyState';
import {FilterBar} from './FilterBar';
import {FilterSheet} from './FilterSheet';
import {frameNearest} from './framing';
import {FreshnessNote} from './FreshnessNote';
import {LocationBanner} from './LocationBanner';
import {MapDock} from './MapDock';
import {MapTools} from './MapTools';
import {PlanList} from './PlanList';
import {useCamera} from './useCamera';
import {useDeviceLocation} from './useDeviceLocation';
import {useEmptyState} from './useEmptyState';
import {useLocate} from './useLocate';
import {useMapPlans} from './useMapPlans';
import {usePins} from './usePins';

const ROOM_FOR_TWO_NOTES = 720;

export function PlanMap() {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const inset = {top: top + space.ms + sizes.touch, bottom: useBottomSpace()};
  const isShort = useWindowDimensions().height < ROOM_FOR_TWO_NOTES;
  const isFocused = useIsFocused();
  const [filter, setFilter] = useState(NO_FILTER);
  const [isFiltering, setFiltering] = useState(false);
  const [isList, setList] = useState(false);

  const home = homeOf(useSelector(selectUser));
  const device = useDeviceLocation();
  const camera = useCamera(device.point ?? home);
  const {goToDevice, hasBanner, dismiss} = useLocate({device, home, camera});
  const {view} = camera;

  const found = useMapPlans(filter, view.bounds);
  const selection = usePins(found.plans, view, found.now);
  const emptyState = useEmptyState(found, isList ? null : view.bounds);

  function openPin({id}) {
    camera.hold();
    selection.choose(id);
  }

  function locate() {
    selection.choose(null);
    goToDevice();
  }

  function showNearest() {
    const {center, zoom} = frameNearest(found.plans, view);
    camera.moveTo(center, zoom);
  }

  const empty = emptyState && (
    <EmptyState
      state={emptyState}
      onClearFilter={() => setFilter(NO_FILTER)}
      onShowNearest={showNearest}
    />
  );
  const tools = <MapTools isList={isList} onList={setList} onLocate={locate} />;

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <View style={[styles.front, isList && styles.list, {paddingTop: top}]}>
        <FilterBar
          filter={filter}
          now={found.now}
          ground={isList ? 'page' : 'map'}
          onChange={setFilter}
          onOpen={() => setFiltering(true)}
        />
        {isList ? (
          <PlanList found={found} empty={empty} tools={tools} />
        ) : (
          <View style={styles.row}>
            <View style={styles.notes}>
              <FreshnessNote found={found} />
            </View>
            {tools}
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
          here={device.point}
          onMove={camera.onMove}
          onPinPress={openPin}
          onPress={() => selection.choose(null)}
        />
      </View>
      {!isList && (
        <MapDock selection={selection} camera={camera}>
          {empty}
          {hasBanner && !(empty && isShort) && (
            <LocationBanner city={home.name} onRetry={goToDevice} onClose={dismiss} />
          )}
        </MapDock>
      )}

      <FilterSheet
        visible={isFiltering}
        filter={filter}
        found={found}
        onChange={setFilter}
        onClose={() => setFiltering(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.page},
  front: {zIndex: 1, pointerEvents: 'box-none'},
  list: {flex: 1, backgroundColor: colors.page, pointerEvents: 'auto'},
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.ms,
    pointerEvents: 'box-none',
  },
  notes: {flex: 1, gap: space.sm, pointerEvents: 'box-none'},
});
