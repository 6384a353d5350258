import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CITY_ZOOM} from '../../components/map/geometry';
import {toast} from '../../services/toasts';

/** The locate button, and whether the banner about a denied location shows. */
export function useLocate({device, home, camera}) {
  const {t} = useTranslation();
  const [isDismissed, setDismissed] = useState(false);

  async function goToDevice() {
    const {point, problem} = await device.locate();
    setDismissed(false);
    if (problem === 'unavailable') toast('info', t('map.location.unavailable'));
    else camera.moveTo(point ?? home, Math.max(point ? camera.view.zoom : 0, CITY_ZOOM));
  }

  return {
    goToDevice,
    hasBanner: device.isDenied && !isDismissed,
    dismiss: () => setDismissed(true),
  };
}
