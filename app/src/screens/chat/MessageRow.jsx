import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {deviceClock} from '../../services/time';
import {colors, radius, space} from '../../theme';
import {wordDay} from '../../utils/wording';
import {Bubble} from './Bubble';
import {Byline} from './Byline';
import {SendFailure} from './SendFailure';

/** Memoised, so that a new message redraws no other. */
export const MessageRow = memo(function MessageRow({
  message,
  isMine,
  day,
  opensRun,
  today,
  onOptions,
  onRetry,
}) {
  return (
    <View style={[styles.row, isMine && styles.mine, isMine && opensRun && styles.apart]}>
      {day && (
        <Text variant="tiny" color="muted" style={styles.day}>
          {wordDay(day, deviceClock.instantAt(today))}
        </Text>
      )}
      {opensRun && !isMine && <Byline message={message} />}
      <Bubble
        message={message}
        isMine={isMine}
        onOptions={() => onOptions({visible: true, message, isMine})}
      />
      {message.failure && <SendFailure draft={message} onRetry={onRetry} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingTop: space.xs},
  mine: {alignItems: 'flex-end'},
  apart: {paddingTop: space.ms},
  day: {
    alignSelf: 'center',
    overflow: 'hidden',
    marginVertical: space.sm,
    paddingHorizontal: space.ms,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.divider,
  },
});
