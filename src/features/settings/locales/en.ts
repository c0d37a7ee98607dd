export const en = {
  title: 'Settings',
  profile: 'Profile',
  language: 'Language',
  appearance: 'Appearance',
  appearances: {system: 'Match device', light: 'Light', dark: 'Dark'},
  workspaces: {
    title: 'Workspaces',
    current: 'Open',
    join: 'Join with an invite code',
    create: 'Create my own workspace',
  },
  privacy: {
    title: 'Privacy',
    tracking: {
      title: 'No tracking',
      text: 'Hilanda has no analytics and no advertising, and sells no data. Emails carry no tracking pixels or rewritten links.',
    },
    storage: {
      title: 'Encrypted',
      text: 'Your data is encrypted in transit and at rest. Channel tokens are encrypted a second time, and no app can read them.',
    },
    sharing: {
      title: 'Who else sees it',
      text: 'Data is kept with Google Firebase. Messages go through the channels and mail server in use. Where AI is set up, the text and audio needed for a reply, a transcript or a lead score go to that model.',
    },
    device: {
      title: 'On this device',
      text: 'Recent records and unsent replies stay here so that you can work offline. Signing out removes them. Your location is used only when you search nearby, and is not stored.',
    },
    leaving: {
      title: 'Leaving',
      text: 'An owner can export everything and delete the workspace. Access ends at once, and the data is erased after 30 days.',
    },
  },
  deletion: {
    title: 'Delete account',
    final: 'This cannot be undone',
    owner:
      '{{name}} closes at once for the whole team: messages, reminders and public pages stop. Its data is erased after 30 days. Your sign-in is deleted, so you also leave any other workspace.',
    member: 'You leave {{name}}, and your open work goes to its owner. Your other workspaces stay.',
    lastWorkspace:
      'You leave {{name}}, and your open work goes to its owner. It is your only workspace, so your sign-in is deleted too.',
    signInOnly: 'Your sign-in and your preferences are deleted.',
    workspaceName: 'Workspace name',
    typeName: 'Type {{name}} to confirm.',
    password: 'Your password',
    providerPrompt: 'You will be asked to sign in once more.',
    submit: 'Delete my account',
    leave: 'Leave this workspace',
    done: 'Your account is deleted',
    revokeApple:
      'Your account is deleted. To finish, remove Hilanda under "Sign in with Apple" in your Apple Account.',
  },
  refusals: {
    'workspace-name-differs': 'This is not the name of the workspace.',
    'sign-in-again': 'Sign in once more to confirm that it is you.',
  },
};
