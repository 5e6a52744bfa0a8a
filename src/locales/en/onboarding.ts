export const onboarding = {
  tagline: 'With you from the first goodbye to well after the homecoming.',
  start: 'Get started',
  skip: 'Skip',
  continue: 'Continue',
  step: 'Step {{stepNumber}} of {{stepCount}}',
  features: {
    countdown: { title: 'Count down your way', description: 'Days, weeks or how far you’ve come' },
    guidance: { title: 'Know what comes next', description: 'Tips and checklists for every stage' },
    privacy: {
      title: 'Private by design',
      description: 'No account. Your dates stay on this phone.',
    },
  },
  role: {
    title: 'Which describes you?',
    description: 'We’ll put the tips and checklists meant for you first.',
    family: 'A partner, parent, guardian or loved one at home',
    member: 'You’re the one who is going away',
  },
  dates: {
    title: 'When is the deployment?',
    description: 'Both dates are optional. A best guess is fine, and you can change them any time.',
    privacy: 'Your dates never leave this phone.',
  },
};
