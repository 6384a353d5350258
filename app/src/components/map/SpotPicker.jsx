import {ASUNCION} from '@local-plans/core/cities';
import {Sheet} from '../Sheet';
import {SpotMap} from './SpotMap';

/** A sheet for marking a point on a map, which opens at `center`. It closes as it picks. */
export function SpotPicker({visible, title, center, zoom, onPick, onClose}) {
  function pick(point) {
    onClose();
    onPick(point);
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <SpotMap center={center ?? ASUNCION} zoom={zoom} onPick={pick} />
    </Sheet>
  );
}
