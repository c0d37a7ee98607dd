import type {Instant} from '../kernel/fields';

export interface DnsRecord {
  kind: 'spf' | 'dkim' | 'dmarc';
  /** The name and the text of the TXT record to publish. */
  name: string;
  value: string;
  state: 'unchecked' | 'found' | 'missing' | 'different' | 'repeated';
}

export interface EmailDomain {
  id: string;
  domain: string;
  /** What mail comes from, once the domain is verified. */
  email: string;
  status: 'pending' | 'verified' | 'failed';
  records: DnsRecord[];
  checkedAt: Instant | null;
}

/** A workspace has one. */
export const emailDomainId = 'own';

interface Signing {
  selector: string;
  /** Base64. */
  publicKey: string;
  /** What authorises the deployment's mail server. Without it, SPF is not asked for. */
  spfMechanism?: string;
}

export function recordsToPublish(
  domain: string,
  {selector, publicKey, spfMechanism}: Signing,
): DnsRecord[] {
  const record = (kind: DnsRecord['kind'], name: string, value: string): DnsRecord => ({
    kind,
    name,
    value,
    state: 'unchecked',
  });
  return [
    ...(spfMechanism ? [record('spf', domain, `v=spf1 ${spfMechanism} ~all`)] : []),
    record('dkim', `${selector}._domainkey.${domain}`, `v=DKIM1; k=rsa; p=${publicKey}`),
    record('dmarc', `_dmarc.${domain}`, 'v=DMARC1; p=none'),
  ];
}

const openings = {spf: /^v=spf1(\s|$)/i, dkim: /(^|;)\s*p\s*=/, dmarc: /^v\s*=\s*DMARC1\b/i};

/** The `p` tag: a DKIM record's key, and a DMARC record's policy. */
const tagP = (text: string) => /(?:^|;)p=([^;]*)/.exec(text.replace(/\s/g, ''))?.[1] ?? '';

/** Receivers stop reading at `all`, so a mechanism after it does not count. */
function authorises(spf: string, mechanism: string) {
  const [beforeAll = ''] = spf.toLowerCase().split(/\s[-~?+]?all(?:\s|$)/);
  const terms = beforeAll.split(/\s+\+?/);
  return mechanism
    .toLowerCase()
    .split(/\s+/)
    .every(term => terms.includes(term));
}

/** The record with the state that the published texts give it. */
export function checkedRecord(
  record: DnsRecord,
  published: readonly string[],
  spfMechanism = '',
): DnsRecord {
  const [text, another] = published.filter(each => openings[record.kind].test(each));
  if (!text || another) {
    return {...record, state: another ? 'repeated' : 'missing'};
  }
  if (record.kind === 'spf') {
    // A domain may have only one SPF record, so ours joins the one that is there.
    return authorises(text, spfMechanism)
      ? {...record, state: 'found', value: text}
      : {
          ...record,
          state: 'different',
          value: `v=spf1 ${spfMechanism} ${text.replace(openings.spf, '')}`.trim(),
        };
  }
  const isRight =
    record.kind === 'dkim'
      ? tagP(text) === tagP(record.value)
      : /^(none|quarantine|reject)$/i.test(tagP(text));
  return {...record, state: isRight ? 'found' : 'different'};
}

/** Records that are only missing may still be spreading, unless the domain had them before. */
export function statusAfterCheck(
  before: EmailDomain['status'],
  records: readonly DnsRecord[],
): EmailDomain['status'] {
  const faults = records.filter(({state}) => state !== 'found');
  if (faults.length === 0) {
    return 'verified';
  }
  return before === 'pending' && faults.every(({state}) => state === 'missing')
    ? 'pending'
    : 'failed';
}
