import {isPlanOver} from '@local-plans/core/planRules';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Header} from '../../components/Header';
import {Outcome} from '../../components/Outcome';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {usePlan} from '../../hooks/usePlans';
import {itemsOf} from '../../store/api';
import {useAttendeesInfiniteQuery} from '../../store/plansApi';
import {selectUser} from '../../store/session';
import {space} from '../../theme';
import {AttendeeRow} from './AttendeeRow';
import {wordTitle} from './signUpState';

/** Who is going and waiting. The organizer also sees who dropped out or was removed. */
export function Attendees({route}) {
  const {id} = route.params;
  const {t} = useTranslation();
  const now = useNow();
  const user = useSelector(selectUser);
  const plan = usePlan({id}).currentData;
  const query = useAttendeesInfiniteQuery(id);
  const everyone = itemsOf(query.currentData);
  const isOver = Boolean(plan) && isPlanOver(plan, now);
  const canManage = Boolean(plan) && plan.organizerId === user?.id && !isOver;
  const tense = {context: isOver ? 'over' : undefined};

  const drawRow = ({item, index}) => (
    <>
      {everyone[index - 1]?.state !== item.state && (
        <Text role="heading" variant="strong" style={styles.section}>
          {t(`plans.people.${item.state}`, tense)}
        </Text>
      )}
      <AttendeeRow
        planId={id}
        attendee={isOver ? {...item, position: null} : item}
        number={item.state === 'going' ? index + 1 : item.position}
        isOrganizer={item.user.id === plan?.organizerId}
        isMe={item.user.id === user?.id}
        canManage={canManage}
      />
    </>
  );

  return (
    <Page>
      <Header title={t('plans.people.title', tense)} subtitle={plan && wordTitle(plan)} />
      <PagedList
        query={query}
        keyExtractor={attendee => attendee.user.id}
        renderItem={drawRow}
        empty={<Outcome icon="people-outline" title={t('plans.people.nobody')} />}
        contentStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.sm},
  section: {marginVertical: space.sm, paddingLeft: space.xs},
});
