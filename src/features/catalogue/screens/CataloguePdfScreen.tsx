import {useCommand} from '@core/commands/useCommand';
import type {ScreenProps} from '@core/features/screens';
import {makeCataloguePdf, sendCataloguePdf} from '@domain/catalogue/commands';
import {PdfScreen} from '@features/pdf/components/PdfScreen';
import {useAction, useCommandResult} from '@shared/hooks';
import {useCatalogueText} from '../locales';

export function CataloguePdfScreen({route}: ScreenProps<'CataloguePdf'>) {
  const t = useCatalogueText();
  const selection = route.params?.only ? {productIds: route.params.only.split(',')} : {};
  const pdf = useCommandResult(makeCataloguePdf, selection);
  const sendTo = useCommand(sendCataloguePdf);
  const send = useAction((conversationId: string) => sendTo({...selection, conversationId}), {
    toast: t('pdf.sent'),
  });
  return <PdfScreen title={t('pdf.title')} pdf={pdf} send={send} />;
}
