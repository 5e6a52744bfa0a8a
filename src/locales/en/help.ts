export const help = {
  title: 'Help now',
  supportLines: 'Someone to talk to',
  emergency: {
    name: 'Emergency',
    description: 'If anyone is in danger right now.',
  },
  suicideCrisis: {
    name: '9-8-8 Suicide Crisis Helpline',
    description:
      'If you’re thinking about suicide, or worried about someone. Free within Canada at any hour, in English or French.',
  },
  call: 'Call {{phoneNumber}}',
  callFromAbroad: 'From abroad: {{phoneNumber}}',
  text: 'Text {{phoneNumber}}',
  textKeyword: 'Text {{keyword}} to {{phoneNumber}}',
  copyNumber: 'Copy number',
  numberCopied: 'Number copied',
  cannotDial: {
    title: 'This device can’t dial',
    message: 'Use this number from another phone.',
  },
  cannotText: {
    title: 'This device can’t send texts',
    message: 'Text this number from another phone.',
    keywordMessage: 'Text {{keyword}} to this number from another phone.',
  },
};
