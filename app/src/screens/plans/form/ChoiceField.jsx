import {FieldFrame} from '../../../components/FieldFrame';
import {PickerFace} from '../../../components/PickerFace';
import {Tap} from '../../../components/Tap';

/** A field whose value is chosen in a sheet, which `onPress` opens. */
export function ChoiceField({label, value, placeholder, error, onPress, ...icon}) {
  const wording = value ?? placeholder;
  return (
    <FieldFrame label={label} error={error}>
      <Tap aria-label={`${label}: ${wording}`} onPress={onPress}>
        <PickerFace wording={wording} isEmpty={!value} isWrong={Boolean(error)} {...icon} />
      </Tap>
    </FieldFrame>
  );
}
