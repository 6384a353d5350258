import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {LinkedText} from './LinkedText';

const SHOWN = {characters: 300, lines: 6};
// Less than this is not worth a tap to see.
const LEAST_HIDDEN = {characters: 100, lines: 3};

/** The start of a long text, cut between words where it can be. Null for a text that fits. */
function startOf(text) {
  const [characters, lines] = [[...text], text.split('\n')];
  const isLong =
    characters.length > SHOWN.characters + LEAST_HIDDEN.characters ||
    lines.length > SHOWN.lines + LEAST_HIDDEN.lines;
  if (!isLong) return null;
  const start = characters.slice(0, SHOWN.characters).join('');
  return start
    .replace(/\s\S{0,30}$/, '')
    .split('\n')
    .slice(0, SHOWN.lines)
    .join('\n');
}

/** Someone's own words, folded if they are long. `frame(words, shownText)` puts them in something. */
export function FoldedText({text, frame = words => words, ...look}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const start = useMemo(() => startOf(text), [text]);
  const shown = isOpen ? text : (start ?? text);
  return (
    <>
      {frame(<LinkedText text={text} upTo={shown.length} {...look} />, shown)}
      {start !== null && (
        <Button
          kind="text"
          small
          aria-expanded={isOpen}
          label={t(isOpen ? 'common.showLess' : 'common.showMore')}
          onPress={() => setOpen(!isOpen)}
        />
      )}
    </>
  );
}
