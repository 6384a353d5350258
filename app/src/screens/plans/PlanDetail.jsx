import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BackButton} from '../../components/BackButton';
import {Page} from '../../components/Page';
import {PatternedView} from '../../components/PatternedView';
import {Placeholders} from '../../components/Placeholders';
import {Scroll} from '../../components/Scroll';
import {usePlan} from '../../hooks/usePlans';
import {radius, sizes, space} from '../../theme';
import {PlanBody} from './PlanBody';
import {PlanMenu} from './PlanMenu';
import {PlanUnavailable} from './PlanUnavailable';

const OVERLAP = 90;

/** Takes `{id}` or `{slug}`. With `share`, it opens with the share sheet. */
export function PlanDetail({route: {params}}) {
  const {top} = useSafeAreaInsets();
  const query = usePlan(params);
  const plan = query.currentData;
  const barHeight = top + sizes.touch + 2 * space.md;

  return (
    <Page>
      <PatternedView style={[styles.banner, {height: barHeight + OVERLAP}]} />
      <View style={[styles.bar, {height: barHeight, paddingTop: top}]}>
        <BackButton style={styles.back} />
        {plan && <PlanMenu key={plan.id} plan={plan} />}
      </View>
      {plan ? (
        <PlanBody key={plan.id} plan={plan} query={query} />
      ) : (
        <Scroll contentStyle={styles.content}>
          {query.error ? (
            <PlanUnavailable query={query} />
          ) : (
            <Placeholders count={3} height={170} />
          )}
        </Scroll>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
  },
  bar: {flexDirection: 'row', alignItems: 'center', gap: space.ms, paddingHorizontal: space.md},
  back: {marginRight: 'auto'},
  content: {paddingTop: 0},
});
