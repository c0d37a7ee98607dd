import {issueFilePass, type FilePass} from '@domain/files/commands';
import {newId} from '@domain/kernel/newId';
import {hours} from '@domain/time/durations';
import type {CommandClient} from '../commands/commandClient';
import type {Authorship} from '../state/slices';

const renewalMargin = hours(1);
const keyOf = ({uid, workspaceId}: Authorship) => `${uid}/${workspaceId}`;

/** Holds each membership's file pass, and asks for a new one once however many images wait. */
export class FilePasses {
  private readonly held = new Map<string, FilePass>();
  private readonly requests = new Map<string, Promise<FilePass>>();

  constructor(private readonly callCommand: CommandClient) {}

  current(member: Authorship): string | undefined {
    const held = this.held.get(keyOf(member));
    return held && held.expiresAt - renewalMargin > Date.now() ? held.pass : undefined;
  }

  async obtain(member: Authorship): Promise<string> {
    return this.current(member) ?? (await this.renew(member)).pass;
  }

  private async renew(member: Authorship) {
    const key = keyOf(member);
    const request =
      this.requests.get(key) ??
      this.callCommand(
        issueFilePass,
        {},
        {workspaceId: member.workspaceId, requestId: newId()},
      ).finally(() => this.requests.delete(key));
    this.requests.set(key, request);
    this.held.set(key, await request);
    return request;
  }
}
