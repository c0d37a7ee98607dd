import {useAppNavigation} from '@core/features/screens';
import {useMembership} from '@core/session/Membership';
import {countSegment} from '@domain/segments/commands';
import type {Segment} from '@domain/segments/records';
import {Button, Chip, ChipBar, Inline, Text} from '@shared/components';
import {useCommandResult} from '@shared/hooks';
import {useContactsText} from '../locales';

interface Props {
  segments: readonly Segment[];
  selectedId: string | undefined;
  onSelect(segmentId: string | undefined): void;
}

export function SegmentChips({segments, selectedId, onSelect}: Props) {
  const t = useContactsText();
  const navigation = useAppNavigation();
  return (
    <ChipBar>
      <Chip label={t('segment.all')} isSelected={!selectedId} onPress={() => onSelect(undefined)} />
      {segments.map(({id, name}) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id === selectedId ? undefined : id)}
        />
      ))}
      {useMembership().can('contacts.segments') && (
        <Chip
          kind="button"
          icon="plus"
          label={t('segment.new')}
          onPress={() => navigation.navigate('NewSegment')}
        />
      )}
    </ChipBar>
  );
}

export function SegmentSummary({segment: {id: segmentId, isSettled}}: {segment: Segment}) {
  const t = useContactsText();
  const navigation = useAppNavigation();
  const {record} = useCommandResult(countSegment, isSettled ? {segmentId} : null, {
    refetchOnFocus: true,
  });
  return (
    <Inline>
      <Text color="secondary" grow>
        {isSettled ? record && t('segment.count', record) : t('segment.settling')}
      </Text>
      {useMembership().can('contacts.segments') && (
        <Button
          variant="plain"
          label={t('segment.edit')}
          onPress={() => navigation.navigate('EditSegment', {segmentId})}
        />
      )}
    </Inline>
  );
}
