import {LoadFailure} from '../../../components/LoadFailure';
import {Placeholders} from '../../../components/Placeholders';
import {Scroll} from '../../../components/Scroll';

/** Stands where the form will be, until `query` has what it starts from. */
export function Awaiting({query}) {
  return (
    <Scroll>{query.error ? <LoadFailure query={query} /> : <Placeholders height={72} />}</Scroll>
  );
}
