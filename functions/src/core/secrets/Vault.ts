import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const algorithm = 'aes-256-gcm';
const ivBytes = 12;
const tagBytes = 16;

const sha256 = (text: string) => createHash('sha256').update(text).digest();

/** Compares in constant time, whatever the lengths. */
export const isSameSecret = (a: string, b: string) => timingSafeEqual(sha256(a), sha256(b));

/** Encrypts and signs with keys derived from the deployment's one key. */
export class Vault {
  private readonly encryptionKey: Buffer;
  private readonly signingKey: Buffer;

  constructor(deploymentKey: string) {
    const derive = (use: string) => Buffer.from(hkdfSync('sha256', deploymentKey, '', use, 32));
    this.encryptionKey = derive('encryption');
    this.signingKey = derive('signing');
  }

  /** `place` binds the result to where it is kept, so a copy elsewhere does not open. */
  seal(value: unknown, place: string): string {
    const iv = randomBytes(ivBytes);
    const cipher = createCipheriv(algorithm, this.encryptionKey, iv).setAAD(Buffer.from(place));
    const encrypted = Buffer.concat([cipher.update(JSON.stringify(value ?? null)), cipher.final()]);
    return Buffer.concat([iv, cipher.getAuthTag(), encrypted]).toString('base64url');
  }

  /** Throws when the value was altered, or sealed for another place. */
  open(sealed: string, place: string): unknown {
    const bytes = Buffer.from(sealed, 'base64url');
    const decipher = createDecipheriv(algorithm, this.encryptionKey, bytes.subarray(0, ivBytes), {
      authTagLength: tagBytes,
    })
      .setAAD(Buffer.from(place))
      .setAuthTag(bytes.subarray(ivBytes, ivBytes + tagBytes));
    return JSON.parse(
      Buffer.concat([
        decipher.update(bytes.subarray(ivBytes + tagBytes)),
        decipher.final(),
      ]).toString(),
    );
  }

  /** An unguessable value that is always the same for these parts. */
  sign(...parts: string[]): string {
    return createHmac('sha256', this.signingKey)
      .update(JSON.stringify(parts))
      .digest('hex')
      .slice(0, 32);
  }
}
