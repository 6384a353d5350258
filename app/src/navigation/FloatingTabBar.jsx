import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import {use} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Icon} from '../components/Icon';
import {Tap} from '../components/Tap';
import {Text} from '../components/Text';
import {UnreadMark} from '../components/UnreadMark';
import {selectHasUnreadChat} from '../store/unreadChats';
import {colors, radius, shadows, space} from '../theme';

const ICONS = {Map: 'map', Communities: 'people', Calendar: 'calendar', Profile: 'person'};

export function FloatingTabBar({state, navigation, insets}) {
  const {t} = useTranslation();
  const hasUnreadChat = useSelector(selectHasUnreadChat);
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function open({key, name}) {
    const event = navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      onLayout={({nativeEvent}) => reportHeight(nativeEvent.layout.height)}
      style={[styles.dock, {paddingBottom: Math.max(insets.bottom, 20)}]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'white' : 'primary';
          const isMarked = route.name === 'Calendar' && hasUnreadChat;
          return (
            <Tap
              aria-label={
                isMarked ? `${t('common.tabs.Calendar')}, ${t('chat.unread')}` : undefined
              }
              key={route.key}
              role="tab"
              aria-selected={isActive}
              onPress={() => open(route)}
              style={[styles.tab, isActive && styles.active]}>
              <View>
                <Icon
                  name={ICONS[route.name] + (isActive ? '' : '-outline')}
                  size={22}
                  color={color}
                />
                {isMarked && <UnreadMark />}
              </View>
              <Text variant="tiny" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`common.tabs.${route.name}`)}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: '5%',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    borderRadius: radius.round,
    backgroundColor: colors.pill,
    boxShadow: shadows.floating,
  },
  tab: {
    minHeight: 64,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
  },
  active: {backgroundColor: colors.primary},
});
