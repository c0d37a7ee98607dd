import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../constants';
import {Card} from '../basics/Card';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';

interface Props {
  /** A tile or an avatar. */
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** Short text after the title, such as a time. */
  meta?: string;
  /** After the subtitle, such as a count or an amount. */
  trailing?: ReactNode;
  /** A line of badges below. */
  badges?: ReactNode;
  /** Draws the eye to the subtitle, as for an unread message. */
  isEmphasised?: boolean;
  isSelected?: boolean;
  onPress?(): unknown;
}

/** One record in a list: conversations, contacts, tickets and the rest all use it. */
export function RecordRow({
  leading,
  title,
  subtitle,
  meta,
  trailing,
  badges,
  isEmphasised,
  ...card
}: Props) {
  return (
    <Card {...card}>
      <Inline gap="md" align={badges ? 'top' : undefined}>
        {leading}
        <Stack grow gap="none" style={styles.lines}>
          <Inline>
            <Text variant="rowTitle" numberOfLines={1} grow>
              {title}
            </Text>
            {meta ? (
              <Text variant="meta" color={isEmphasised ? 'primary' : 'secondary'}>
                {meta}
              </Text>
            ) : null}
          </Inline>
          {subtitle || trailing ? (
            <Inline>
              <Text color={isEmphasised ? 'text' : 'secondary'} numberOfLines={1} grow>
                {subtitle}
              </Text>
              {trailing}
            </Inline>
          ) : null}
          {badges ? (
            <Inline wrap gap="xs" style={styles.badges}>
              {badges}
            </Inline>
          ) : null}
        </Stack>
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({lines: {gap: 2}, badges: {marginTop: space.xs}});
