export const help = {
  cannotDial: {
    title: 'This device can’t dial',
    message: 'Use this number from another phone.',
    copy: 'Copy number',
    copied: 'Number copied',
  },
};
