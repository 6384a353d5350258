import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Outcome} from '../../components/Outcome';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {useNow} from '../../hooks/useNow';
import {itemsOf} from '../../store/api';
import {useMarkNoticesReadMutation, useNoticesInfiniteQuery} from '../../store/noticesApi';
import {NoticeRow} from './NoticeRow';
import {summarize} from './summarize';

/** Opening the list reads all of it. What was new stays marked until the screen is left. */
export function Notices() {
  const {t} = useTranslation();
  const now = useNow();
  const isFocused = useIsFocused();
  const query = useNoticesInfiniteQuery();
  const [markRead] = useMarkNoticesReadMutation();
  const {latestSeq, readSeq} = query.currentData?.pages[0] ?? {};

  const [readBefore, setReadBefore] = useState(readSeq);
  if (readBefore === undefined && readSeq !== undefined) setReadBefore(readSeq);

  const isDue = isFocused && query.status === 'fulfilled' && latestSeq > readSeq;
  useEffect(() => {
    if (isDue) markRead(latestSeq);
  }, [isDue, latestSeq, markRead]);

  const notices = itemsOf(query.currentData) ?? [];
  const isNew = ({seq}) => seq > readBefore;
  const rows = [notices.filter(isNew), notices.filter(notice => !isNew(notice))].flatMap(summarize);

  return (
    <Page>
      <Header title={t('notices.title')} />
      <PagedList
        query={query}
        data={rows}
        renderItem={({item}) => <NoticeRow notice={item} isNew={isNew(item)} now={now} />}
        empty={
          <Outcome
            icon="notifications-outline"
            title={t('notices.empty')}
            hint={t('notices.emptyHint')}
          />
        }
      />
    </Page>
  );
}
