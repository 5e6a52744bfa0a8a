export const contact = {
  title: 'Contact',
  recipient: {
    title: 'To: {{name}}',
    defaultName: 'Your support centre',
    copy: 'Copy {{address}}',
  },
  topics: { question: 'Question', comment: 'Comment', help: 'Help' },
  emergencyNotice: 'E-mail is not for emergencies.',
  fields: {
    topic: 'Topic',
    message: 'Message',
    messagePlaceholder: 'What’s on your mind? Leave out deployment dates and locations.',
    messageCounter: '{{length}} of {{maxLength}} characters',
    replyAddress: 'Reply address (optional)',
    replyAddressHint: 'If you’d like the answer at a different e-mail address.',
  },
  errors: {
    messageRequired: 'Write a message',
    messageTooLong: 'Use 2,000 characters or fewer',
    replyAddressInvalid: 'Enter a complete e-mail address, or leave this empty',
  },
  send: 'Send with mail app',
  copyAddress: 'Copy address',
  addressCopied: 'Address copied',
  draft: {
    clear: 'Clear draft',
    cleared: 'Draft cleared',
    keep: 'Keep draft',
    saveFailed: 'Couldn’t save your draft. You can still send it.',
  },
  clearConfirmation: {
    title: 'Clear this draft?',
    message: 'Your message and reply address will be removed.',
    confirm: 'Clear',
  },
  opened: {
    title: 'Finished with this message?',
    clearDraft: 'I sent it – clear draft',
    message: 'We can’t tell whether your mail app sent it, so your draft is still here.',
  },
  unavailable: {
    title: 'No mail app available',
    message: 'Your draft is still here. You can write to this address from any e-mail account.',
    copyMessage: 'Copy message',
    messageCopied: 'Message copied',
    tryAnotherApp: 'Try another mail app',
    noOtherApp: 'No other mail app opened – copy the address instead',
  },
  mail: {
    subjects: {
      question: 'Question (Porchlight)',
      comment: 'Comment (Porchlight)',
      help: 'Request for help (Porchlight)',
    },
    replyTo: 'Please reply to: {{replyAddress}}',
  },
};
