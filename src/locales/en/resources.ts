export const resources = {
  title: 'Resources',
  otherSaved: 'Other saved PDFs',
  kinds: { pdf: 'PDF', web: 'Web link' },
  saved: 'Saved',
  cannotOpenLink: 'Couldn’t open that link',
  size: {
    kilobytes: '{{value}}\u00A0KB',
    megabytes: '{{value}}\u00A0MB',
    atLeast: 'at least {{size}}',
  },
  empty: {
    title: 'No resources yet',
    message: 'Guides and links from your centre will appear here.',
    action: 'Read the tips',
  },
  offline: {
    title: 'Take the guides with you',
    message: 'Saved PDFs open anywhere, even at sea.',
    completeTitle: 'Ready to go offline',
    completeMessage: 'Every PDF is on this phone. Web links still need a connection.',
    progress_one: '{{savedCount}} of {{count}} PDF saved',
    progress_other: '{{savedCount}} of {{count}} PDFs saved',
    saveAll: 'Save all for offline',
    saveAllWithSize: 'Save all for offline ({{size}})',
    cancelAll: 'Cancel all downloads',
  },
  download: {
    hint: 'Downloads the PDF and opens it',
    waiting: 'Waiting to download…',
    progress: '{{received}} of {{total}}',
    progressLabel: 'Downloading {{title}}',
  },
  states: {
    notSaved: {
      title: 'Not on this phone yet',
      message: 'Download it once and it opens without a connection.',
      action: 'Download',
    },
    active: {
      title: 'Downloading your PDF',
      message: 'You can leave this screen. It will be waiting in Resources.',
      action: 'Cancel download',
    },
    failed: {
      toast: 'Download failed – try again',
      status: 'Not saved – tap to try again',
      title: 'This PDF didn’t download',
      message: 'Check your connection and that your phone has some free space.',
      action: 'Try again',
    },
    tooLarge: {
      toast: 'Too large to save – the limit is {{limit}} MB',
      status: 'Too large to save (over {{limit}} MB)',
      title: 'This PDF is too large',
      message: 'Porchlight saves files of up to {{limit}} MB.',
      action: 'Open in your browser',
    },
    unreadable: {
      title: 'This PDF won’t open',
      message: 'The saved copy may be damaged. A fresh download usually fixes it.',
      action: 'Download again',
    },
  },
  cellular: {
    title: 'Download on cellular data?',
    message: 'This download is {{size}}. You can wait for Wi-Fi to save your data.',
    unknownSizeMessage:
      'We can’t tell how large this download is. You can wait for Wi-Fi to save your data.',
    confirm: 'Download now',
    cancel: 'Not now',
  },
  update: { message: 'Another version is available', action: 'Update' },
  remove: {
    action: 'Remove download',
    title: 'Remove this download?',
    message: 'You’ll need a connection to open “{{title}}” again.',
    unlistedMessage:
      '“{{title}}” isn’t in your centre’s resources, so you may not be able to download it again.',
    done: 'Download removed',
  },
  viewer: {
    opening: 'Opening…',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  browser: {
    openExternally: 'Open in your browser',
    loading: 'Loading the page',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    reload: 'Reload',
    offline: {
      title: 'You’re offline',
      message: 'This page will load when you’re connected again. Saved PDFs still open.',
    },
    error: {
      title: 'This page didn’t load',
      message: 'The site may be down, or the page may have moved.',
    },
  },
};
