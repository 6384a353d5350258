import {MomentField} from './MomentField';

/** A labelled field over an `HH:mm`. It also takes `error`, `disabled` and `style`. */
export function TimePicker({value, ...field}) {
  return <MomentField mode="time" icon="time-outline" value={value} wording={value} {...field} />;
}
