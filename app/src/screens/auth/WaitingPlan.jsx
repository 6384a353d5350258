import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CategoryTile} from '../../components/CategoryTile';
import {Text} from '../../components/Text';
import {useLinkPreviewQuery} from '../../store/api';
import {selectWaitingLink, selectWantedPlan} from '../../store/device';
import {colors, radius, space} from '../../theme';
import {wordPrice} from '../../utils/wording';

/** The public plan whose link is waiting for its opener to register, if there is one. */
export function useWaitingPlan() {
  const slug = useSelector(selectWaitingLink)?.params?.slug;
  const wanted = useSelector(selectWantedPlan);
  // A link that is opened in the middle of registration has had no button pressed.
  const {currentData} = useLinkPreviewQuery(slug && !wanted ? slug : skipToken);
  return wanted ?? currentData?.plan;
}

/** Keeps that plan in sight. */
export function WaitingPlan() {
  const {i18n} = useTranslation();
  const plan = useWaitingPlan();
  if (!plan) return null;

  return (
    <View style={styles.plan}>
      <CategoryTile category={plan.category} size={40} />
      <View style={styles.words}>
        <Text variant="link" numberOfLines={1}>
          {plan.title}
        </Text>
        <Text variant="caption">{plan.when[i18n.language]}</Text>
        <Text
          variant="caption"
          numberOfLines={1}>{`${wordPrice(plan.pricePyg)} · ${plan.placeName}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    padding: space.ms,
    borderRadius: radius.lg,
    backgroundColor: colors.tint,
  },
  words: {flex: 1},
});
