import {pooledText} from '@core/i18n/pooledText';
import {useTeam} from '@core/session/useTeam';
import {automaticActors, type AuditEntry} from '@domain/audit/records';
import {Card, Inline, Sheet, Stack, Text, Tile} from '@shared/components';
import {useDisclosure, useFormat} from '@shared/hooks';
import {useCommonText} from '@shared/locales';
import {useAuditText} from '../locales';
import {AuditedValue} from './AuditedValue';

const looks = {
  create: {icon: 'plus', tone: 'success'},
  update: {icon: 'edit-2', tone: 'primary'},
  delete: {icon: 'trash-2', tone: 'error'},
} as const;
const changesInRow = 3;

export function AuditRow({entry}: {entry: AuditEntry}) {
  const t = useAuditText();
  const common = useCommonText();
  const format = useFormat();
  const {nameOf} = useTeam();
  const detail = useDisclosure();
  const {uid, action, entity, label, before, after, withheld, at} = entry;

  const automatic = automaticActors.find(actor => actor === uid);
  const who = automatic ? t(`actor.${automatic}`) : (nameOf(uid) ?? common('formerMember'));
  const title = [pooledText('records', entity) ?? entity, label].filter(Boolean).join(': ');
  const byline = `${t(`action.${action}`, {who})} · ${format.dayAndTime(at)}`;
  const changes = [...Object.keys(after ?? before ?? {}), ...withheld].map(field => (
    <FieldChange key={field} entry={entry} field={field} />
  ));

  return (
    <>
      <Card onPress={detail.open}>
        <Inline gap="md" align="top">
          <Tile {...looks[action]} />
          <Stack grow gap="xs">
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="meta" color="secondary">
              {byline}
            </Text>
            {action === 'update' && changes.slice(0, changesInRow)}
          </Stack>
        </Inline>
      </Card>
      {detail.isOpen && (
        <Sheet title={title} onClose={detail.close}>
          <Text color="secondary">{byline}</Text>
          <Stack gap="sm">{changes}</Stack>
        </Sheet>
      )}
    </>
  );
}

const missingFrom = (list: unknown[], other: unknown[]) =>
  list.filter(item => !other.some(each => JSON.stringify(each) === JSON.stringify(item)));

function FieldChange({
  entry: {entity, before, after, withheld},
  field,
}: {
  entry: AuditEntry;
  field: string;
}) {
  const t = useAuditText();
  const [from, to] = [before?.[field], after?.[field]];
  const show = (value: unknown) => <AuditedValue entity={entity} field={field} value={value} />;

  function describe() {
    if (withheld.includes(field)) {
      return t('withheld');
    }
    if (!before || !after) {
      return show(to ?? from);
    }
    if (Array.isArray(from) && Array.isArray(to)) {
      const [added, removed] = [missingFrom(to, from), missingFrom(from, to)];
      return (
        <>
          {added.length > 0 && (
            <>
              {t('added')} {show(added)}.{' '}
            </>
          )}
          {removed.length > 0 && (
            <>
              {t('removed')} {show(removed)}.
            </>
          )}
        </>
      );
    }
    return (
      <>
        {show(from)} → {show(to)}
      </>
    );
  }

  return (
    <Text numberOfLines={8}>
      <Text color="secondary">{pooledText('fields', field) ?? field}: </Text>
      {describe()}
    </Text>
  );
}
