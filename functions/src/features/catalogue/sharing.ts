import {buffer} from 'node:stream/consumers';
import * as commands from '@domain/catalogue/commands';
import {productCardText} from '@domain/catalogue/productCard';
import {channelTraits} from '@domain/channels/channelTypes';
import {Refusal} from '@domain/kernel/Refusal';
import {requirePermission} from '@server/core/commands/admit';
import {handleInSteps} from '@server/core/commands/handle';
import {keepFile} from '@server/core/files/fileLifetime';
import {linkToFile} from '@server/core/files/fileLinks';
import {reply} from '@server/core/messaging/reply';
import {sendPdf} from '@server/core/pdf/pdfFiles';
import type {Scope} from '@server/core/store/Unit';
import {saveCataloguePdf} from './pdf/saveCataloguePdf';
import {requireProduct} from './productCommands';

const makeCataloguePdf = handleInSteps(commands.makeCataloguePdf, async (steps, {productIds}) =>
  linkToFile(steps, await saveCataloguePdf(steps, productIds)),
);

const sendCataloguePdf = handleInSteps(
  commands.sendCataloguePdf,
  async (steps, {conversationId, productIds}) => {
    requirePermission(steps.actor, 'catalogue.view');
    // Asked first too, so that no PDF is made for nothing.
    await steps.batch(({store}) => store.conversations.require(conversationId));
    const file = await saveCataloguePdf(steps, productIds);
    await steps.commit(async unit => {
      await sendPdf(unit, await unit.store.conversations.require(conversationId), file);
    });
  },
);

/** A message has its own copy, so that it and the product can each be deleted without the other. */
async function copyForMessage(scope: Scope, fileId: string) {
  const {files} = scope.services;
  const photo = await scope.batch(({store}) => store.files.require(fileId));
  return files.save(scope, {
    purpose: 'replyPhoto',
    name: photo.name,
    mimeType: photo.mimeType,
    content: await buffer(files.read(scope, photo)),
  });
}

const sendProductCard = handleInSteps(
  commands.sendProductCard,
  async (steps, {conversationId, productId}) => {
    requirePermission(steps.actor, 'catalogue.view');
    const [{product, variants}, {channelType}] = await steps.batch(unit =>
      Promise.all([
        requireProduct(unit, productId),
        unit.store.conversations.require(conversationId),
      ]),
    );
    if (!product.active) {
      throw new Refusal('product-archived', {values: {name: product.name}});
    }
    const [cover] = product.photos;
    // A reply to a comment carries only text.
    const photo =
      cover && !channelTraits[channelType].isPublic ? await copyForMessage(steps, cover) : null;
    const text = productCardText(
      product,
      variants.filter(({active}) => active),
      steps.workspace,
      channelType,
    );

    await steps.commit(async unit => {
      const [conversation] = await Promise.all([
        unit.store.conversations.require(conversationId),
        photo && keepFile(unit, photo.id, 'replyPhoto'),
      ]);
      await reply(unit, conversation, {
        content: {
          text,
          ...(photo && {
            attachments: [
              {kind: 'image', fileId: photo.id, name: photo.name, mimeType: photo.mimeType},
            ],
          }),
        },
        origin: {kind: 'product', id: productId},
      });
    });
  },
);

export const sharingCommands = [makeCataloguePdf, sendCataloguePdf, sendProductCard];
