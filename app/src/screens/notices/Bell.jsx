import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {RoundButton} from '../../components/RoundButton';
import {UnreadMark} from '../../components/UnreadMark';
import {selectNoticesQuery} from '../../store/noticesApi';
import {summarize} from './summarize';

/** The organizer's message is no longer news once its chat has been read. */
function selectUnreadCount(state) {
  const {items = [], readSeq} = selectNoticesQuery(state).data?.pages[0] ?? {};
  const isUnread = ({seq, type, planId}) =>
    seq > readSeq && (type !== 'organizer_wrote' || planId in state.unreadChats);
  return summarize(items.filter(isUnread)).length;
}

export function Bell({kind}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useSelector(selectUnreadCount);
  return (
    <View>
      <RoundButton
        kind={kind}
        icon="notifications-outline"
        label={t(count ? 'notices.bell' : 'notices.title', {count})}
        onPress={() => navigation.navigate('Notices')}
      />
      {count > 0 && <UnreadMark count={count} />}
    </View>
  );
}
