import type {ReactNode} from 'react';
import {View} from 'react-native';
import {headerHeight, space, touchTarget} from '../../constants';
import {useCommonText} from '../../locales';
import {themedStyles, useIsWide} from '../../theme/theme';
import {IconButton} from '../basics/IconButton';
import {Inline, Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Touchable} from '../basics/Touchable';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Before the title, such as an avatar. */
  leading?: ReactNode;
  /** Icon buttons at the end. */
  actions?: ReactNode;
  /** Makes `leading` and the titles one button. */
  onTitlePress?(): void;
}

export function Header({
  title,
  subtitle,
  leading,
  actions,
  onTitlePress,
  onBack,
}: HeaderProps & {onBack?(): void}) {
  const t = useCommonText();
  const styles = useStyles();
  const isCentred = !useIsWide() && !onBack && !leading;
  const titleContent = (
    <>
      {leading}
      <Stack grow={!isCentred} gap="none" style={styles.titles}>
        <Text variant={subtitle ? 'cardTitle' : 'header'} role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
    </>
  );
  return (
    <Inline style={[styles.header, !onBack && !isCentred && styles.withoutBack]}>
      {onBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
      {isCentred && <View style={styles.side} />}
      {onTitlePress ? (
        <Touchable onPress={onTitlePress} style={styles.titleButton}>
          {titleContent}
        </Touchable>
      ) : (
        titleContent
      )}
      <View style={[styles.actions, isCentred && styles.side]}>{actions}</View>
    </Inline>
  );
}

const useStyles = themedStyles(palette => ({
  header: {
    minHeight: headerHeight,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  side: {flex: 1, justifyContent: 'flex-end'},
  titleButton: {
    flex: 1,
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  titles: {flexShrink: 1},
  withoutBack: {paddingLeft: space.lg},
  actions: {minHeight: touchTarget, flexDirection: 'row', alignItems: 'center'},
}));
