import {createContext, use, useMemo, useState} from 'react';
import {toast, wordRefusal} from '../../services/toasts';
import {useLookUpMutation} from '../../store/safetyApi';
import {PersonSheet} from './PersonSheet';
import {ReportSheet} from './ReportSheet';

const SafetyContext = createContext(null);

/**
 * Gives `report({targetType, targetId})`, and `openPerson(person, {sourceType, sourceId})`, which
 * offers Block and Report. Both first ask the server what the user has already done.
 */
export const useSafety = () => use(SafetyContext);

export function SafetyHost({children}) {
  const [openSheet, setOpenSheet] = useState(null);
  // Both outlive their sheet's closing: it needs them to slide away, and a typed note is kept.
  const [person, setPerson] = useState(null);
  const [target, setTarget] = useState(null);
  const [lookUp] = useLookUpMutation();
  const close = () => setOpenSheet(null);

  const safety = useMemo(
    () => ({
      async openPerson(chosen, source) {
        const {data} = await lookUp(`/me/safety/${chosen.id}`);
        if (!data) return;
        setPerson({person: chosen, source, isBlocked: data.isBlocked});
        setOpenSheet('person');
      },
      async report(chosen) {
        const {data} = await lookUp(`/me/safety/${chosen.targetId}`);
        if (data?.isReported) toast('info', wordRefusal({code: 'already_reported'}));
        if (!data || data.isReported) return;
        setTarget(chosen);
        setOpenSheet('report');
      },
    }),
    [lookUp],
  );

  return (
    <SafetyContext value={safety}>
      {children}
      {person && (
        <PersonSheet
          {...person}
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
