import * as commands from '@domain/assistant/commands';
import {aiSettingsId, usualAiSettings} from '@domain/assistant/records';
import {channelTypes, type ChannelType} from '@domain/channels/channelTypes';
import {handle, handleInSteps} from '@server/core/commands/handle';
import type {Unit} from '@server/core/store/Unit';
import {setInUse} from '@server/core/store/workspaceUses';

const markOf = (type: ChannelType) => `assistant/${type}`;

/** Known from the workspace alone, so that a webhook reads no settings. */
export const startsOn = ({workspace, services}: Unit, type: ChannelType) =>
  Boolean(services.model) && workspace.uses.includes(markOf(type));

export const readSettings = async ({store}: Unit) =>
  (await store.aiSettings.get(aiSettingsId)) ?? usualAiSettings;

export const saveAiSettings = handle(commands.saveAiSettings, async (unit, settings) => {
  const {aiSettings} = unit.store;
  aiSettings.put(await aiSettings.get(aiSettingsId), {...settings, id: aiSettingsId});
  for (const type of channelTypes) {
    await setInUse(unit, markOf(type), settings.startsOn.includes(type));
  }
});

export const checkModel = handleInSteps(commands.checkModel, async ({services}) => ({
  isSetUp: Boolean(services.model),
}));
