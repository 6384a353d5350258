import {ASUNCION} from '@local-plans/core/cities';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../Sheet';
import {SpotMap} from './SpotMap';

/** A sheet for marking a point on a map, which opens at `center`. It closes as it picks. */
export function SpotPicker({visible, title, center, zoom, onPick, onClose, onClosed}) {
  const {t} = useTranslation();

  function pick(point) {
    onClose();
    onPick(point);
  }

  return (
    <Sheet visible={visible} title={title ?? t('map.spot.title')} {...{onClose, onClosed}}>
      <SpotMap center={center ?? ASUNCION} zoom={zoom} onPick={pick} />
    </Sheet>
  );
}
