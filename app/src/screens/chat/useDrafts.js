import {toIso} from '@local-plans/core/time';
import {useCallback, useEffect, useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {now} from '../../services/time';
import {draftDropped, selectUnsent, sendDraft} from '../../store/unsent';
import {newClientId} from '../../utils/newClientId';

/** The user's unsent messages in one chat. A draft that turns up in the transcript was sent. */
export function useDrafts(planId, myId, {messages, addChanges}) {
  const dispatch = useDispatch();
  const unsent = useSelector(selectUnsent);

  const [drafts, arrived] = useMemo(() => {
    const mine = messages.filter(({authorId}) => authorId === myId);
    const sentIds = new Set(mine.map(({clientId}) => clientId));
    const isSent = ({clientId}) => sentIds.has(clientId);
    const here = unsent.filter(draft => draft.planId === planId);
    return [here.filter(draft => !isSent(draft)), here.filter(isSent)];
  }, [unsent, messages, planId, myId]);

  useEffect(() => {
    for (const {clientId} of arrived) dispatch(draftDropped(clientId));
  }, [arrived, dispatch]);

  const retry = useCallback(
    draft => dispatch(sendDraft(draft, message => addChanges([message]))),
    [dispatch, addChanges],
  );
  const send = text => retry({planId, clientId: newClientId(), text, createdAt: toIso(now())});
  return {drafts, send, retry};
}
