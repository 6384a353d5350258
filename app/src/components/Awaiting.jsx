import {LoadFailure} from './LoadFailure';
import {Placeholders} from './Placeholders';
import {Scroll} from './Scroll';

/** Stands where a screen's content will be, until `query` has it. */
export function Awaiting({query, height}) {
  return (
    <Scroll>
      {query.error ? <LoadFailure query={query} /> : <Placeholders height={height} />}
    </Scroll>
  );
}
