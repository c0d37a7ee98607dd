import {Router} from 'express';

/** Replaces a stand-in's answer to the next requests whose path contains `path`. */
export interface Fault {
  path: string;
  /** How many requests it applies to; one unless stated. */
  times?: number;
  status?: number;
  body?: unknown;
  /** Answers only once `releaseHeld` is called. */
  hold?: boolean;
  /** Acts only after this many milliseconds, whether or not the caller is still waiting. */
  delay?: number;
  /** Cuts the connection before the stand-in acts on the request, or after it has. */
  drop?: 'before' | 'after';
}

export function faultInjection(): Router {
  let faults: (Fault & {times: number})[] = [];
  const held: (() => void)[] = [];

  return Router()
    .post('/faults', ({body}, response) => response.json(faults.push({times: 1, ...body})))
    .get('/faults', (_request, response) => response.json(faults))
    .delete('/faults', (_request, response) => response.json((faults = [])))
    .get('/faults/held', (_request, response) => response.json(held.length))
    .delete('/faults/held', (_request, response) => {
      held.splice(0).forEach(release => release());
      response.json(0);
    })
    .use((request, response, next) => {
      const fault = faults.find(({path, times}) => times > 0 && request.path.includes(path));
      if (!fault) {
        return next();
      }
      fault.times -= 1;
      const answer = () => {
        if (fault.drop === 'before') {
          request.socket.destroy();
        } else if (fault.drop === 'after') {
          response.json = () => response.destroy();
          next();
        } else if (fault.status || fault.body) {
          response.status(fault.status ?? 200).json(fault.body ?? {});
        } else {
          next();
        }
      };
      return fault.hold ? held.push(answer) : setTimeout(answer, fault.delay ?? 0);
    });
}
