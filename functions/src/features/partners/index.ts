import {csvWriter} from '@domain/csv/writeCsv';
import * as commands from '@domain/deals/partners';
import {mostPartners, type Commission} from '@domain/deals/records';
import type {ParsedInputOf} from '@domain/kernel/defineCommand';
import {Refusal} from '@domain/kernel/Refusal';
import {sumOfMoney} from '@domain/money/decimal';
import {toLocalDate} from '@domain/time/zonedTime';
import {handle, handleInSteps} from '@server/core/commands/handle';
import type {Feature} from '@server/core/Feature';
import {linkToFile} from '@server/core/files/fileLinks';
import {pagesOf} from '@server/core/store/reading';
import {react, type Scope} from '@server/core/store/Unit';

const savePartner = handle(
  commands.savePartner,
  async ({store: {partners}}, {partnerId, ...details}) => {
    const existing = partnerId
      ? await partners.require(partnerId)
      : await partners.requireRoom(mostPartners).then(() => null);
    return {partnerId: partners.put(existing, details).id};
  },
);

const deletePartner = handle(commands.deletePartner, async ({store}, {partnerId}) => {
  const [partner, ...uses] = await Promise.all([
    store.partners.require(partnerId),
    store.deals.exists({partnerId}),
    store.commissions.exists({partnerId}),
  ]);
  if (uses.includes(true)) {
    throw new Refusal('partner-has-deals');
  }
  store.partners.remove(partner);
});

async function statementOf(scope: Scope, period: ParsedInputOf<typeof commands.readStatement>) {
  const rows: Commission[] = [];
  for await (const page of pagesOf(
    scope,
    'commissions',
    commands.commissionsWithin(period, scope.workspace.timeZone),
  )) {
    rows.push(...page);
  }
  return {
    rows,
    count: rows.length,
    netValue: sumOfMoney(rows.map(row => row.netValue)),
    amount: sumOfMoney(rows.map(row => row.amount)),
  };
}

const readStatement = handleInSteps(commands.readStatement, async (steps, period) => {
  const {rows, ...totals} = await statementOf(steps, period);
  return totals;
});

const wording = {
  en: {
    name: 'commissions',
    headers: ['Date', 'Deal', 'Amount before tax', 'Commission %', 'Commission'],
  },
  es: {
    name: 'comisiones',
    headers: ['Fecha', 'Oportunidad', 'Importe sin impuesto', 'Comisión %', 'Comisión'],
  },
};

const exportStatement = handleInSteps(commands.exportStatement, async (steps, period) => {
  const {workspace, services} = steps;
  const {rows, netValue, amount} = await statementOf(steps, period);
  const {name, headers} = wording[workspace.language];
  const csv = csvWriter(workspace);
  const lines = csv.lines([
    ...rows.map(row => [
      toLocalDate(row.at, workspace.timeZone),
      row.dealTitle,
      ...[row.netValue, row.commissionPct, row.amount].map(Number),
    ]),
    ['Total', '', Number(netValue), '', Number(amount)],
  ]);
  return linkToFile(
    steps,
    await services.files.save(steps, {
      purpose: 'export',
      name: `${name}-${period.from}-${period.to}.csv`,
      mimeType: 'text/csv',
      content: Buffer.from(csv.header(headers) + lines),
    }),
  );
});

const fixCommission = react('deals', async ({before, after}, {store, now}) => {
  if (!before || !after?.partnerId || (before.status === 'won') === (after.status === 'won')) {
    return;
  }
  const {id, partnerId, title, netValue} = after;
  if (after.status === 'won') {
    const {commissionPct} = await store.partners.require(partnerId);
    store.commissions.create({
      id,
      partnerId,
      dealTitle: title,
      netValue,
      commissionPct,
      amount: commands.commissionOn(netValue, commissionPct),
      at: now,
    });
  } else {
    store.commissions.remove(await store.commissions.require(id));
  }
});

export const partnersFeature: Feature = {
  name: 'partners',
  commands: [savePartner, deletePartner, readStatement, exportStatement],
  reactions: [fixCommission],
};
