import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {isPresent} from '@domain/kernel/lists';
import {space} from '../../constants';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useCommonText} from '../../locales';
import type {Glyph} from '../basics/Icon';
import {IconButton} from '../basics/IconButton';
import {GroupRow} from '../lists/Group';
import {Sheet} from './Sheet';

export interface SheetAction {
  label: string;
  hint?: string;
  icon: Glyph;
  isDestructive?: boolean;
  onPress(): unknown;
}

interface Props {
  title: string;
  /** Write `can('…') && {…}` for an action that not everyone has. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

export function ActionSheet({title, actions, onClose}: Props & {onClose(): void}) {
  const chosen = useRef<SheetAction>(null);
  // Runs once the sheet has gone, because iOS presents nothing over a modal that is leaving.
  useEffect(
    () => () => {
      setTimeout(() => chosen.current?.onPress());
    },
    [],
  );

  function choose(action: SheetAction) {
    chosen.current = action;
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.rows}>
        {actions.filter(isPresent).map(action => (
          <GroupRow
            key={action.label}
            {...action}
            trailing={false}
            onPress={() => choose(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** The "more" button of a header or a card, with its sheet. It hides when there is nothing to do. */
export function ActionMenu({
  icon = 'more-vertical',
  label,
  ...sheet
}: Props & {icon?: Glyph; label?: string}) {
  const t = useCommonText();
  const menu = useDisclosure();
  return (
    sheet.actions.some(isPresent) && (
      <>
        <IconButton icon={icon} label={label ?? t('moreActions')} onPress={menu.open} />
        {menu.isOpen && <ActionSheet {...sheet} onClose={menu.close} />}
      </>
    )
  );
}

const styles = StyleSheet.create({rows: {marginHorizontal: -space.lg}});
