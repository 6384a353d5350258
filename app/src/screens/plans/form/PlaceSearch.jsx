import {LIMITS} from '@local-plans/core/limits';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {Sheet} from '../../../components/Sheet';
import {useSettled} from '../../../hooks/useSettled';
import {PlaceResults} from './PlaceResults';

/** A sheet that finds a place by name. `onDropPin(typed)` is called once it has closed. */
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
    if (wantsPin.current) onDropPin(typed.trim());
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
        placeholder={t('planForm.searchPlaces')}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.search.max}
        value={typed}
        onChangeText={setTyped}
      />
      <PlaceResults q={q} communityId={communityId} onPick={onPick} />
    </Sheet>
  );
}
