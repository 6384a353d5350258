import {useTranslation} from 'react-i18next';
import {Header} from '../../components/Header';
import {Outcome} from '../../components/Outcome';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {BarredRow} from './BarredRow';

/** A list of people, each with a button that lifts a block or a suspension. `words` names its messages. */
export function BarredPeople({query, words, onLift}) {
  const {t} = useTranslation();
  return (
    <Page>
      <Header title={t(`${words}.title`)} />
      <PagedList
        query={query}
        keyExtractor={({user}) => user.id}
        renderItem={({item}) => <BarredRow person={item.user} words={words} onLift={onLift} />}
        empty={
          <Outcome
            icon="shield-checkmark-outline"
            title={t(`${words}.empty`)}
            hint={t(`${words}.emptyHint`)}
          />
        }
      />
    </Page>
  );
}
