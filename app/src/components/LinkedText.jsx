import {find as findLinks} from 'linkifyjs';
import {useMemo} from 'react';
import {Linking, StyleSheet} from 'react-native';
import {singleTap} from '../services/singleTap';
import {toastRefusal} from '../services/toasts';
import {Text} from './Text';

/** The http and https links in a text, each with its `href`, `start` and `end`. */
export const linksIn = text =>
  findLinks(text, 'url', {defaultProtocol: 'https'}).filter(({value}) =>
    /^(https?:\/\/|www\.)/i.test(value),
  );

export const openLink = url =>
  Linking.openURL(url).catch(() => toastRefusal({code: 'link_unavailable'}));

/**
 * Someone's own words, in which links can be tapped. One that `upTo` cuts still opens whole. Inside a
 * button they have no role, since a control cannot hold another.
 */
export function LinkedText({text: whole, upTo = whole.length, isInButton, ...look}) {
  const links = useMemo(() => linksIn(whole), [whole]).filter(({start}) => start < upTo);
  const text = whole.slice(0, upTo);
  return (
    <Text {...look}>
      {links.flatMap(({href, start, end}, index) => [
        text.slice(links[index - 1]?.end, start),
        <Text
          key={start}
          role={isInButton ? 'none' : 'link'}
          color={look.color === 'white' ? 'white' : 'info'}
          // With an address, a browser lets the keyboard open it and its menu copy it.
          href={isInButton ? undefined : href}
          onPress={event => {
            event?.preventDefault();
            singleTap(() => openLink(href))(event);
          }}
          style={styles.link}>
          {text.slice(start, end)}
        </Text>,
      ])}
      {text.slice(links.at(-1)?.end) + (text === whole ? '' : '…')}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: {textDecorationLine: 'underline'},
});
