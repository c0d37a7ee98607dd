import {functionUrl, type Addresses} from '@dev/addresses';
import {samplePassword} from '@dev/sample/logins';
import {newId} from '@domain/kernel/newId';

const postJson = (url: string, body: object, headers = {}) =>
  fetch(url, {
    method: 'POST',
    body: JSON.stringify(body),
    headers: {'Content-Type': 'application/json', ...headers},
  });

/** Signs in as another program would, and returns a function that posts commands as that person. */
export async function callOverHttp(
  {auth, functions}: Addresses,
  {email, workspaceId}: {email: string; workspaceId: string | null},
  functionName = 'commands',
) {
  const signIn = await postJson(
    `http://${auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=local`,
    {email, password: samplePassword},
  );
  const {idToken} = await signIn.json();
  return ({name}: {name: string}, input: unknown) =>
    postJson(
      functionUrl(functions, functionName),
      {data: {name, workspaceId, requestId: newId(), input}},
      {Authorization: `Bearer ${idToken}`},
    );
}
