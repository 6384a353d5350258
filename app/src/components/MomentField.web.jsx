import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFieldInput} from '../hooks/useFieldInput';
import {colors, radius, space, typography} from '../theme';
import {FieldFrame} from './FieldFrame';
import {PickerFace} from './PickerFace';

// A year passes through 0002, 0020 and 0202 as it is typed.
const COMPLETE = /^([1-9]\d{3}-\d\d-\d\d|\d\d:\d\d)$/;

/**
 * The browser's picker for a day or a time. It writes them in the browser's own format, so it lies
 * unseen over the app's wording and shows only while it is being typed in.
 */
export function MomentField({mode, icon, value, wording, min, disabled, onChange, ...frame}) {
  const [draft, setDraft] = useState(null);
  const [isTyping, setTyping] = useState(false);
  const {errorId, inputProps} = useFieldInput({...frame, onBlur: rest});

  function change({target}) {
    const isComplete = COMPLETE.test(target.value);
    setDraft(isComplete ? null : target.value);
    if (isComplete) onChange(target.value);
  }

  function rest() {
    setDraft(null);
    setTyping(false);
  }

  return (
    <FieldFrame {...frame} errorId={errorId}>
      <View style={disabled && styles.disabled}>
        <PickerFace icon={icon} wording={wording} isWrong={Boolean(frame.error)} />
        <input
          type={mode}
          {...inputProps}
          value={draft ?? value ?? ''}
          min={min}
          max={mode === 'date' ? '9999-12-31' : undefined}
          required
          disabled={disabled}
          onChange={change}
          onClick={({target}) => target.showPicker?.()}
          onKeyUp={() => setTyping(true)}
          style={isTyping ? INPUT : UNSEEN_INPUT}
        />
      </View>
    </FieldFrame>
  );
}

const INPUT = {
  ...typography.input,
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  paddingInline: space.sm,
  border: `2px solid ${colors.primary}`,
  borderRadius: radius.field,
  outline: 0,
  color: colors.text,
  background: colors.page,
  cursor: 'pointer',
};
const UNSEEN_INPUT = {...INPUT, opacity: 0};

const styles = StyleSheet.create({
  disabled: {opacity: 0.45},
});
