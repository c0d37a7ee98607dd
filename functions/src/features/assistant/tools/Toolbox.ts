import type {Grounds} from '@domain/assistant/grounding';
import type {Source} from '@domain/assistant/records';
import type {Citation} from '@domain/inbox/message';
import {Refusal} from '@domain/kernel/Refusal';
import {readJson, schemaOf} from '@server/core/ai/askModel';
import type {ToolCall} from '@server/core/ai/LanguageModel';
import type {Scope, Work} from '@server/core/store/Unit';
import {agendaTools} from './agendaTools';
import {shopTools} from './shopTools';
import type {Finding, Tool} from './Tool';

export interface Reach {
  contactId: string;
  allowedSources: readonly Source[];
  /** Under a public comment, nothing about the customer is read or changed. */
  isPublic: boolean;
  /** Runs a change. Without it there are only tools that read. */
  commit?(work: Work<Finding>): Promise<Finding>;
}

/** The tools that exist for one answer, and a record of what they returned. */
export class Toolbox {
  private readonly tools: Tool[];
  private readonly findings: Finding[] = [];

  constructor(
    private readonly scope: Scope,
    private readonly reach: Reach,
  ) {
    const {allowedSources, isPublic, commit} = reach;
    this.tools = [...shopTools, ...agendaTools]
      .filter(({source}) => !source || allowedSources.includes(source))
      .filter(tool => ('change' in tool ? commit && !isPublic : !(tool.isPersonal && isPublic)));
  }

  get offered() {
    return this.tools.map(({name, description, input}) => ({
      name,
      description,
      parameters: schemaOf(input),
    }));
  }

  get grounds(): Omit<Grounds, 'said'> {
    const {findings} = this;
    const cancellation = findings.flatMap(({appointments}) => appointments?.cancellation ?? []);
    // Of an appointment that was read and then changed, only the last state stands.
    const latest = new Map(
      findings.map(({citation, appointments}) => [citation?.id, appointments?.booking ?? []]),
    );
    return {
      returned: findings.flatMap(({facts}) => Object.values(facts).map(String)),
      appointments: {booking: [...latest.values()].flat(), cancellation},
    };
  }

  citationOf(sourceId: string): Citation | undefined {
    return this.findings.findLast(({citation}) => citation?.id === sourceId)?.citation;
  }

  /** The result, as JSON for the model. An unknown tool or unreadable input is a model failure. */
  async run(call: ToolCall): Promise<string> {
    const tool = this.tools.find(({name}) => name === call.name);
    const input = tool && readJson(tool.input, call.arguments);
    if (!tool || !input) {
      throw new Refusal('ai-unavailable');
    }
    try {
      const findings = await this.use(tool, input);
      this.findings.push(...findings);
      return JSON.stringify({
        results: findings.map(({citation, ids, facts}) => ({
          sourceId: citation?.id,
          ...ids,
          ...facts,
        })),
      });
    } catch (error) {
      if (error instanceof Refusal) {
        // The code alone: a refusal's values may name another customer.
        return JSON.stringify({refused: error.code});
      }
      throw error;
    }
  }

  private async use(tool: Tool, input: unknown): Promise<Finding[]> {
    const {contactId, commit} = this.reach;
    if ('read' in tool) {
      return tool.read(this.scope, input, contactId);
    }
    return commit ? [await commit(unit => tool.change(unit, input, contactId))] : [];
  }
}
