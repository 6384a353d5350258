import {createContext, use, useMemo, useState} from 'react';
import {PersonSheet} from './PersonSheet';
import {ReportSheet} from './ReportSheet';

const SafetyContext = createContext(null);

/** Gives `report({targetType, targetId})`, and `openPerson(person)`, which offers Block and Report. */
export const useSafety = () => use(SafetyContext);

export function SafetyHost({children}) {
  const [openSheet, setOpenSheet] = useState(null);
  // Both outlive their sheet's closing: it needs them to slide away, and a typed note is kept.
  const [person, setPerson] = useState(null);
  const [target, setTarget] = useState(null);
  const close = () => setOpenSheet(null);

  const safety = useMemo(
    () => ({
      openPerson(chosen) {
        setPerson(chosen);
        setOpenSheet('person');
      },
      report(chosen) {
        setTarget(chosen);
        setOpenSheet('report');
      },
    }),
    [],
  );

  return (
    <SafetyContext value={safety}>
      {children}
      {person && (
        <PersonSheet
          person={person}
          visible={openSheet === 'person'}
          onReport={safety.report}
          onClose={close}
        />
      )}
      {target && (
        <ReportSheet
          key={target.targetId}
          target={target}
          visible={openSheet === 'report'}
          onClose={close}
        />
      )}
    </SafetyContext>
  );
}
