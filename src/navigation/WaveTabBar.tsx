import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useEffect} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {useLanguage} from '@core/i18n/defineTexts';
import {Icon, Text, Touchable} from '@shared/components';
import {space} from '@shared/constants';
import {themedStyles, usePalette} from '@shared/theme/theme';
import type {Tab} from './routes';

const barHeight = 70;
const waveWidth = 128;
/** Its feet spread only below the neighbours' labels, and its crest clears the lifted icon. */
const hill = 'M0 70C20 70 26 66 30 48C35 24 40 3 64 3S93 24 98 48C102 66 108 70 128 70Z';
const spring = {damping: 15, stiffness: 120, mass: 1};
/** In milliseconds. */
const halfPulse = {duration: 200};

export function WaveTabBar({tabs, state, navigation, insets}: BottomTabBarProps & {tabs: Tab[]}) {
  const styles = useStyles();
  const tabWidth = useWindowDimensions().width / tabs.length;
  const target = (state.index + 0.5) * tabWidth - waveWidth / 2;
  const position = useSharedValue(target);
  useEffect(() => position.set(withSpring(target, spring)), [position, target]);
  const slide = useAnimatedStyle(() => ({transform: [{translateX: position.get()}]}));

  return (
    <View role="navigation" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <Animated.View aria-hidden style={[styles.wave, slide]}>
        <Svg width={waveWidth} height={barHeight}>
          <Path d={hill} fill={usePalette().wave} />
        </Svg>
      </Animated.View>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isActive={index === state.index}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

function TabButton({
  tab: {icon, label, Badge},
  isActive,
  onPress,
}: {
  tab: Tab;
  isActive: boolean;
  onPress(): void;
}) {
  const styles = useStyles();
  const color = isActive ? 'onFill' : 'secondary';
  const lift = useSharedValue(0);
  const scale = useSharedValue(1);
  // The label is not a hook, so the language is followed here.
  useLanguage();
  useEffect(() => {
    lift.set(withSpring(isActive ? -4 : 0, spring));
    scale.set(isActive ? withSequence(withTiming(1.2, halfPulse), withTiming(1, halfPulse)) : 1);
  }, [isActive, lift, scale]);
  const bounce = useAnimatedStyle(() => ({
    transform: [{translateY: lift.get()}, {scale: scale.get()}],
  }));

  return (
    <Touchable role="tab" aria-selected={isActive} onPress={onPress} style={styles.tab}>
      <Animated.View style={bounce}>
        <Icon name={icon} size={24} color={color} />
      </Animated.View>
      <Text variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label()}
      </Text>
      {Badge && (
        <View style={styles.badge}>
          <Badge />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    overflow: 'hidden',
    borderTopWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  wave: {position: 'absolute', top: 0, left: 0},
  tabs: {height: barHeight, flexDirection: 'row'},
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingTop: space.xl},
  badge: {position: 'absolute', top: space.sm, left: '50%', marginLeft: space.xs},
}));
