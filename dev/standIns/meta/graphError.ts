export const graphError = (code: number, message: string, subcode?: number) => ({
  error: {code, error_subcode: subcode, message, type: 'OAuthException', fbtrace_id: 'stand-in'},
});
