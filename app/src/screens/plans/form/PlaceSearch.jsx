import {LIMITS} from '@local-plans/core/limits';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {Sheet} from '../../../components/Sheet';
import {useSettled} from '../../../hooks/useSettled';
import {PlaceResults} from './PlaceResults';

// A link or coordinates would make a poor name for a pin.
const LOOKS_PASTED = /\.\w+\/|\d[.,]\d{3}|\d°\d/;

/** A sheet that finds a place by name or pasted location. `onDropPin(name)` comes once it has closed. */
export function PlaceSearch({visible, communityId, onPick, onDropPin, onClose}) {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const wantsPin = useRef(false);

  function askForPin() {
    wantsPin.current = true;
    onClose();
  }

  function finish() {
    if (wantsPin.current) onDropPin(LOOKS_PASTED.test(typed) ? '' : typed.trim());
    wantsPin.current = false;
    setTyped('');
  }

  return (
    <Sheet
      visible={visible}
      title={t('planForm.where')}
      footer={
        <Button
          kind="outline"
          icon="pin-outline"
          label={t('planForm.dropPin')}
          onPress={askForPin}
        />
      }
      onClose={onClose}
      onClosed={finish}>
      <Field
        autoFocus
        role="searchbox"
        aria-label={t('planForm.searchPlaces')}
        placeholder={t('planForm.searchExample')}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.placeSearch.max}
        value={typed}
        onChangeText={setTyped}
      />
      <PlaceResults q={q} communityId={communityId} onPick={onPick} />
    </Sheet>
  );
}
