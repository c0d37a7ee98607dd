/** The collection whose id a route's parameter holds: `dealId` is one of the `deals`. */
export const collectionOfParameter = (name: string) =>
  name === 'otherId' ? 'contacts' : name.replace(/Id$/, 's');
