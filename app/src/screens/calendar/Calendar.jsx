import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Header} from '../../components/Header';
import {Outcome} from '../../components/Outcome';
import {Page} from '../../components/Page';
import {PagedList} from '../../components/PagedList';
import {Text} from '../../components/Text';
import {space} from '../../theme';
import {wordDate} from '../../utils/wording';
import {Bell} from '../notices/Bell';
import {PlanRow} from '../plans/PlanRow';
import {MonthGrid} from './MonthGrid';
import {useCalendar} from './useCalendar';

export function Calendar({navigation}) {
  const {t} = useTranslation();
  const calendar = useCalendar();
  const {query, today, day, plansByDay, choose} = calendar;
  const dayAsOnePage = plansByDay && {pages: [{items: plansByDay[day] ?? []}]};

  const backToToday = day !== today && (
    <Button kind="light" small pill label={t('common.today')} onPress={() => choose(today)} />
  );
  const header = (
    <>
      <MonthGrid calendar={calendar} />
      <Text role="heading" variant="strong" style={styles.day}>
        {wordDate(day, t('calendar.dayPattern'))}
      </Text>
    </>
  );

  return (
    <Page>
      <Header
        back={false}
        title={t('common.tabs.Calendar')}
        actions={
          <>
            {backToToday}
            <Bell />
          </>
        }
      />
      <PagedList
        query={{...query, currentData: dayAsOnePage}}
        header={header}
        renderItem={({item}) => <PlanRow plan={item} />}
        empty={
          <Outcome
            title={t('calendar.empty')}
            hint={t('calendar.emptyHint')}
            action={
              day >= today && {
                label: t('calendar.findPlans'),
                onPress: () => navigation.navigate('Map'),
              }
            }
          />
        }
        contentStyle={styles.list}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: {paddingTop: space.md},
  day: {paddingTop: space.xs, paddingHorizontal: space.xs},
});
