import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {FoldedText} from '../../components/FoldedText';
import {Placeholders} from '../../components/Placeholders';
import {SavedCopyBanner} from '../../components/SavedCopyBanner';
import {Scroll} from '../../components/Scroll';
import {useBottomSpace} from '../../hooks/useBottomSpace';
import {isDetailed} from '../../store/plans';
import {space} from '../../theme';
import {ACTION_BAR_SPACE, ActionBar} from './ActionBar';
import {MembersOnlyCard} from './MembersOnlyCard';
import {PeopleCard} from './PeopleCard';
import {PlaceCard} from './PlaceCard';
import {SummaryCard} from './SummaryCard';
import {usePhase} from './usePhase';

/** A plan's cards and its action bar. `plan` may be a card, a full plan or the reduced view. */
export function PlanBody({plan, query}) {
  const {now, phase} = usePhase(plan);
  const paddingBottom = useBottomSpace() + ACTION_BAR_SPACE;

  return (
    <>
      <Scroll contentStyle={[styles.content, {paddingBottom}]}>
        <SummaryCard plan={plan} phase={phase} now={now} />
        <SavedCopyBanner query={query} />
        {plan.restricted && <MembersOnlyCard community={plan.community} />}
        {Boolean(plan.placeName) && <PlaceCard plan={plan} />}
        {!plan.restricted && <PeopleCard plan={plan} phase={phase} />}
        {Boolean(plan.description) && (
          <Card style={styles.description}>
            <FoldedText selectable color="muted" text={plan.description} />
          </Card>
        )}
        {!isDetailed(plan) && query.isFetching && <Placeholders count={1} height={60} />}
      </Scroll>
      <ActionBar plan={plan} now={now} />
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: space.ms, paddingTop: 0},
  description: {padding: 20},
});
