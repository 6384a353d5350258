import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RoundButton} from '../../components/RoundButton';
import {ShareSheet} from '../../components/ShareSheet';
import {deviceClock} from '../../services/time';
import {wordPrice, wordWeekday} from '../../utils/wording';

function linkOf({title, startsAt, placeName, pricePyg, restricted, shareUrl}) {
  const start = Date.parse(startsAt);
  // Never "Tomorrow": the message may be read on any day.
  const when = `${wordWeekday(deviceClock.dayOf(start))} ${deviceClock.timeOf(start)}`;
  const facts = restricted ? [] : [placeName, wordPrice(pricePyg)];
  return {title, text: [title, when, ...facts].join(' · '), url: shareUrl};
}

/** The Share button. Its sheet follows the route's `share`, so that publishing can open it. */
export function SharePlan({plan}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {params} = useRoute();

  return (
    <>
      <RoundButton
        icon="share-social-outline"
        label={t('plans.share')}
        onPress={() => navigation.setParams({share: true})}
      />
      <ShareSheet
        visible={Boolean(params.share)}
        link={linkOf(plan)}
        onClose={() => navigation.setParams({share: undefined})}
      />
    </>
  );
}
