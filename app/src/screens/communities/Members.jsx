import {cleanLine, hasVisibleText} from '@local-plans/core/text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Page} from '../../components/Page';
import {SearchPill} from '../../components/SearchPill';
import {useSettled} from '../../hooks/useSettled';
import {MemberList} from './MemberList';
import {WithCommunity} from './WithCommunity';

export function Members({route}) {
  const {t} = useTranslation();
  const {id, status} = route.params;
  const [typed, setTyped] = useState('');
  const q = useSettled(cleanLine(typed));

  return (
    <Page>
      <Header title={t('communities.members.title')}>
        <SearchPill label={t('communities.members.search')} value={typed} onChangeText={setTyped} />
      </Header>
      <WithCommunity id={id}>
        {community => (
          <MemberList
            community={community}
            initialStatus={status}
            q={hasVisibleText(q) ? q : undefined}
          />
        )}
      </WithCommunity>
    </Page>
  );
}
