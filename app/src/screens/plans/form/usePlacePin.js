import {isSameName} from '@local-plans/core/places';
import {useState} from 'react';

/** Why the pin may not be where `placeName` is. `pin.name` is the name that it was chosen for. */
function doubtAbout(pin, placeName) {
  if (pin?.approximate) return 'approximate';
  if (pin?.name && !isSameName(pin.name, placeName)) return 'renamed';
}

/**
 * Keeps a plan's pin and its place's name together. While there is a `doubt` about the pin, the form
 * holds no coordinates, so it cannot be saved until the organizer confirms the pin or moves it.
 */
export function usePlacePin(form) {
  const {placeName, lat, lng} = form.values;
  const [pin, setPin] = useState(lat === null ? null : {name: placeName, lat, lng});

  function update(next, name) {
    const point = doubtAbout(next, name) ? {lat: null, lng: null} : next;
    setPin(next);
    form.merge({placeName: name, lat: point.lat, lng: point.lng});
  }

  return {
    pin,
    doubt: doubtAbout(pin, placeName),
    choose: place => update(place, place.name),
    rename: name => update(pin, name),
    confirm: point => update({...point, name: placeName.trim(), approximate: false}, placeName),

    /** A dropped pin takes any name, until the organizer leaves the name's field. */
    drop: (point, suggestedName) => update({...point, name: ''}, suggestedName),
    finishNaming: () => setPin(last => ({...last, name: last.name || placeName.trim()})),
  };
}
