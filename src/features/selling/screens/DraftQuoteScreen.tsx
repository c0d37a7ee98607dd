import {useState} from 'react';
import type {ScreenProps} from '@core/features/screens';
import {refusalText} from '@core/i18n/pooledText';
import {draftQuote} from '@domain/selling/commands';
import {QuoteEditor} from '@features/quotes/components/QuoteEditor';
import {freeLine, lineOf} from '@features/quotes/hooks/linesForm';
import {useTaxSettings} from '@features/quotes/hooks/useTaxSettings';
import {Blank, Notice, Screen, ScreenOfRecord} from '@shared/components';
import {useCommandResult} from '@shared/hooks';
import {Doubt} from '../components/Doubt';
import {useSellingText} from '../locales';

export function DraftQuoteScreen({route: {params}}: ScreenProps<'DraftQuote'>) {
  const t = useSellingText();
  const {conversationId} = params;
  const tax = useTaxSettings();
  const draft = useCommandResult(draftQuote, params);
  const [isByHand, setIsByHand] = useState(false);
  const doubts = draft.record?.lines.filter(({doubt}) => doubt).length ?? 0;
  const shared = {conversationId, settings: tax.settings};

  if (isByHand) {
    return <QuoteEditor {...shared} subject={{conversationId}} customerName="" lines={[]} />;
  }
  if (draft.status === 'error' && draft.refusal) {
    return (
      <Screen title={t('draft.action')}>
        <Blank
          icon="file-text"
          title={t('draft.none')}
          hint={refusalText(draft.refusal)}
          action={{label: t('draft.byHand'), onPress: () => setIsByHand(true)}}
        />
      </Screen>
    );
  }
  return (
    <ScreenOfRecord
      title={t('draft.reading')}
      live={tax.status === 'ready' ? {...draft, isCached: tax.isCached} : {...tax, record: null}}
      forEditing>
      {({dealId, contactName, text, lines}) => (
        <QuoteEditor
          {...shared}
          subject={dealId ? {dealId} : {conversationId}}
          customerName={contactName}
          lines={lines.map(({match, said, qty}) =>
            match ? lineOf(match, qty) : freeLine(said, qty),
          )}
          noteFor={(place, choose) =>
            lines[place] && <Doubt line={lines[place]} onChoose={choose} />
          }>
          {text ? <Notice icon="message-circle" text={text} /> : null}
          {doubts > 0 && <Notice tone="warning" text={t('draft.toCheck', {count: doubts})} />}
        </QuoteEditor>
      )}
    </ScreenOfRecord>
  );
}
