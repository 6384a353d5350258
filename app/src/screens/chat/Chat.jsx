import {isPlanOver} from '@local-plans/core/planRules';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';
import {SavedCopyBanner} from '../../components/SavedCopyBanner';
import {useNow} from '../../hooks/useNow';
import {usePlan} from '../../hooks/usePlans';
import {deviceClock} from '../../services/time';
import {isDenial} from '../../store/api';
import {selectUser} from '../../store/session';
import {space} from '../../theme';
import {wordSpan} from '../../utils/wording';
import {isAdmin} from '../communities/permissions';
import {MessageField} from './MessageField';
import {MessageList} from './MessageList';
import {MessageOptions} from './MessageOptions';
import {MessageRow} from './MessageRow';
import {rowsOf} from './transcript';
import {useDrafts} from './useDrafts';
import {useMarkRead} from './useMarkRead';
import {useTranscript} from './useTranscript';

/** Its state belongs to one plan, so give it `planId` as its key too. */
export function Chat({planId}) {
  const {t} = useTranslation();
  const myId = useSelector(state => selectUser(state)?.id);
  const list = useRef(null);
  const [options, setOptions] = useState({visible: false});

  const transcript = useTranscript(planId);
  const {history, messages} = transcript;
  const {drafts, send, retry} = useDrafts(planId, myId, transcript);
  const isDenied = isDenial(history.error);
  const rows = useMemo(
    () => (isDenied ? [] : rowsOf(messages, drafts, myId)),
    [isDenied, messages, drafts, myId],
  );

  useMarkRead(planId, Boolean(history.currentData));

  const {currentData: plan} = usePlan({id: planId});
  const now = useNow({wakeAt: plan && Date.parse(plan.endsAt)});
  const isArchived = Boolean(plan) && isPlanOver(plan, now);
  const name = plan?.title || t('chat.title');

  const today = deviceClock.dayOf(now);
  const drawRow = useCallback(
    ({item: {key, ...row}}) => (
      <MessageRow
        {...row}
        today={today}
        onOptions={setOptions}
        onRetry={isArchived ? null : retry}
      />
    ),
    [today, isArchived, retry],
  );

  function write(text) {
    send(text);
    list.current.scrollToOffset({offset: 0});
  }

  return (
    <Page>
      <Header
        title={isArchived ? t('chat.archived') : name}
        subtitle={isArchived ? name : plan && wordSpan(plan, now)}
      />
      {!isDenied && <SavedCopyBanner query={history} style={styles.banner} />}
      <MessageList
        ref={list}
        history={history}
        data={rows}
        isArchived={isArchived}
        renderItem={drawRow}
      />
      {!isDenied && <MessageField disabled={isArchived} onSend={write} />}
      <MessageOptions
        {...options}
        isAdmin={plan?.community && isAdmin(plan.community)}
        onClose={() => setOptions({...options, visible: false})}
        onDeleted={transcript.catchUp}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: space.md, marginTop: space.sm},
});
