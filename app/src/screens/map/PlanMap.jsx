import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectUser} from '../../store/session';
import {colors} from '../../theme';
import {homeOf} from '../../utils/homeOf';
import {LocationBanner} from './LocationBanner';
import {MapTools} from './MapTools';
import {PlanFinder} from './PlanFinder';
import {useCamera} from './useCamera';
import {useDeviceLocation} from './useDeviceLocation';
import {useLocate} from './useLocate';

/** The Map tab. It holds the location and the camera, so that a change of filter does not redraw it. */
export function PlanMap() {
  const isFocused = useIsFocused();
  const [isList, setList] = useState(false);
  const [chosenId, choose] = useState(null);

  const home = homeOf(useSelector(selectUser));
  const device = useDeviceLocation();
  const camera = useCamera(device.point ?? home);
  const {goToDevice, hasBanner, dismiss} = useLocate({device, home, camera});

  function locate() {
    choose(null);
    goToDevice();
  }

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <PlanFinder
        camera={camera}
        here={device.point}
        isList={isList}
        choice={{chosenId, choose}}
        tools={<MapTools isList={isList} onList={setList} onLocate={locate} />}
        banner={
          hasBanner && <LocationBanner city={home.name} onRetry={goToDevice} onClose={dismiss} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.page},
});
