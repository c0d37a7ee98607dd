import {createContext, useContext} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {palettes, wideBreakpoint, type Palette} from '../constants';

export const SchemeContext = createContext<keyof typeof palettes>('light');

export const usePalette = (): Palette => palettes[useContext(SchemeContext)];

/** Makes a hook for a stylesheet that depends on the palette. Each scheme's is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles,
) {
  const built = new Map<Palette, Styles>();
  return function useStyles(): Styles {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create(build(palette));
    built.set(palette, styles);
    return styles;
  };
}

export const useIsWide = () => useWindowDimensions().width >= wideBreakpoint;
