import {StyleSheet} from 'react-native';
import {splitByUrls} from '@domain/text/splitByUrls';
import {Text, type TextColor} from '@shared/components';
import {useOpenLink} from '@shared/hooks';

/** Selectable message text, with each HTTP(S) URL as a link. */
export function MessageText({text, color}: {text: string; color: TextColor}) {
  return (
    <Text selectable color={color}>
      {splitByUrls(text).map((segment, index) =>
        segment.isUrl ? <InlineLink key={index} url={segment.text} color={color} /> : segment.text,
      )}
    </Text>
  );
}

function InlineLink({url, color}: {url: string; color: TextColor}) {
  const openLink = useOpenLink();
  return (
    <Text role="link" color={color} style={styles.link} onPress={() => openLink(url)}>
      {url}
    </Text>
  );
}

const styles = StyleSheet.create({link: {textDecorationLine: 'underline'}});
