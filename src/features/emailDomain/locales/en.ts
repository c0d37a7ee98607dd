export const en = {
  title: 'Email domain',
  address: 'Send from',
  addressHint: 'An address at a domain that you own. Replies go there too.',
  change: 'Change the address',
  check: 'Check the records',
  checked: 'Records checked',
  checkedAt: 'Checked: {{time}}',
  verified: 'Your email is signed and comes from this address. Keep these records published.',
  recordName: '{{kind}} name',
  recordValue: '{{kind}} value',
  empty: {
    title: 'Send email from your own domain',
    hint: 'Customers recognise it, and less of it lands in spam. Until then, email comes from Hilanda’s address.',
    action: 'Add your domain',
  },
  guide: {
    title: 'Prove that the domain is yours',
    open: 'Open the DNS settings of {{domain}} where you registered it.',
    add: 'Add each of these as a TXT record.',
    check: 'Check the records. A change can take a few hours to show.',
  },
  purpose: {
    spf: 'Lets our mail server send for you',
    dkim: 'Signs each message',
    dmarc: 'Tells inboxes how to treat forgeries',
  },
  state: {
    unchecked: 'Not checked',
    found: 'Found',
    missing: 'Not found',
    different: 'Different',
    repeated: 'Repeated',
  },
  advice: {
    different: 'The published record is not right. Replace its value with this one.',
    repeated: 'There must be only one such record. Join them, or delete the extra ones.',
  },
  remove: {
    title: 'Remove this domain?',
    hint: 'Email will come from Hilanda’s address again, and the signing key is destroyed.',
  },
  notifications: {
    emailDomainFailed:
      'The DNS records of {{domain}} have changed, so email no longer comes from it.',
  },
  records: {emailDomains: 'Email domain'},
  fields: {domain: 'Domain'},
  values: {emailDomains: {pending: 'Pending', verified: 'Verified', failed: 'Failed'}},
  refusals: {'dns-unavailable': 'DNS did not answer. Try again in a moment.'},
};
