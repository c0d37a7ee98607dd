import {WhatsappLine} from '@dev/customers/WhatsappLine';
import {completionBody} from '@dev/standIns/model';
import {toTeam} from '@domain/assistant/wording';
import {seconds} from '@domain/time/durations';
import {setUpAssistant} from '@test/support/assistant';
import {rosa} from '@test/support/customers';
import {testBackend} from '@test/support/testBackend';

export const calls = (tool, input = {}) => ({body: completionBody({tool, input})});
export const says = (reply, more = {}) => ({
  body: completionBody({
    answer: {reply, kind: 'smallTalk', sourceIds: [], announces: null, confidence: 'high', ...more},
  }),
});

/** At 08:00 on Monday 1 March 2027 in Lima. */
export async function assistedShop({settings = {}, assistant = {}} = {}) {
  const backend = await testBackend({settings});
  backend.clock.set('2027-03-01T13:00Z');
  const business = await backend.createBusiness();
  const whatsapp = await WhatsappLine.connect(backend, business);
  const asked = backend.services.model && jest.spyOn(backend.services.model, 'complete');
  const texts = async () => (await whatsapp.received(rosa)).map(({text}) => text);
  const pause = () => backend.passTime(seconds(4));
  return {
    ...(await setUpAssistant(business, assistant)),
    backend,
    business,
    whatsapp,
    texts,
    pause,
    prompts: () => asked!.mock.calls.map(([prompt]) => prompt),
    async script(...moves) {
      for (const move of moves) {
        await backend.standIns.inject({path: 'completions', ...move});
      }
    },
    /** The first thing that Rosa gets back. */
    async ask(text) {
      const {length} = await texts();
      await whatsapp.write(rosa, text);
      await pause();
      return (await texts())[length];
    },
    async expectHandoff(reason) {
      expect(await whatsapp.conversationWith(rosa)).toMatchObject({
        aiEnabled: false,
        assigneeUid: null,
        waitingSince: expect.any(Number),
      });
      expect((await texts()).at(-1)).toMatch(
        /person on our team|persona de nuestro|pessoa da nossa/,
      );
      const notes = (await business.list('notes')).sort((a, b) => b.createdAt - a.createdAt);
      expect(notes[0].text).toContain(toTeam.en.reason[reason]);
    },
  };
}
