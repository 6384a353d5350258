import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme';
import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {Tap} from './Tap';
import {Text} from './Text';

/**
 * A sheet of `{label, icon, destructive?, onPress}`; falsy entries are skipped. The chosen one runs
 * once the sheet has closed, so it may open a dialog or another sheet.
 */
export function OptionsSheet({options, onClose, ...sheet}) {
  const chosen = useRef(null);

  function choose(option) {
    chosen.current = option;
    onClose();
  }

  function runChosen() {
    chosen.current?.onPress();
    chosen.current = null;
  }

  return (
    <Sheet onClose={onClose} onClosed={runChosen} {...sheet}>
      <View>
        {options.filter(Boolean).map((option, index) => {
          const color = option.destructive ? 'error' : 'text';
          return (
            <Tap key={index} onPress={() => choose(option)} style={styles.option}>
              <Icon name={option.icon} size={22} color={color} />
              <Text variant="label" color={color} style={styles.label}>
                {option.label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: space.md},
  label: {flex: 1},
});
