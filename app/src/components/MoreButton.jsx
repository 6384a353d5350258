import {useState} from 'react';
import {OptionsSheet} from './OptionsSheet';
import {RoundButton} from './RoundButton';

/** A "…" and the sheet that it opens. With no options there is no button. */
export function MoreButton({kind = 'plain', label, title, options, disabled}) {
  // Null until it is first opened, so that a long list carries no idle sheets.
  const [isOpen, setOpen] = useState(null);
  if (!options.some(Boolean)) return null;

  return (
    <>
      <RoundButton
        kind={kind}
        icon="ellipsis-horizontal"
        label={label}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {isOpen !== null && (
        <OptionsSheet
          visible={isOpen}
          title={title}
          options={options}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
