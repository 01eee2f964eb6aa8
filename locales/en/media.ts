export const media = {
  library: 'Library',
  camera: 'Camera',
  play: 'Play',
  retryAll: 'Retry all',
  retryFailed: 'Cannot reach Rowlark. Try again when you are online.',
  actions: {
    library: '{{label}} from Library',
    camera: '{{label}} from Camera',
    remove: 'Remove {{label}}',
    retry: 'Retry {{label}}',
    picture: 'View {{label}}',
    movie: 'Play {{label}}',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  thumbnail: {
    shown: '{{label}}',
    loading: '{{label}}: loading',
    pending: '{{label}}: pending',
    failed: '{{label}}: failed',
    unavailable: '{{label}}: not on this device',
  },
  status: {
    downloading:
      'Waiting to be downloaded. Many files from one site take a while, and you need not keep the app open.',
    elsewhere: 'Waiting for the device that added it to upload it.',
    unavailable: 'Not on this device yet. It will show when Rowlark can fetch it.',
    unsent: 'Saved on this device, and waiting to upload.',
    uploading: 'Uploading, {{percent, number}}%',
  },
  notDownloaded: 'Download failed',
  notUploaded: 'Not on the server',
  failures: {
    tooLarge: 'It is larger than {{megabytes, number}} MB, the limit for a {{kind}}.',
    overQuota:
      'Your account’s space for pictures and movies is full. A file’s space is freed {{recentlyDeletedDays, number}} days after its last use.',
    wrongType: 'It is not a {{formats}} {{kind}}.',
    damaged: 'The picture is damaged or incomplete.',
    tooManyPixels: 'It has more than {{pictureMegapixels, number}} megapixels, the limit for a picture.',
    badAddress: 'The address is not valid, or holds a user name or password.',
    privateAddress: 'The address is on a private network. Only public addresses can be downloaded.',
    tooManyRedirects: 'The address redirects more than {{mediaRedirects, number}} times.',
    unreachable: 'The site could not be reached, or broke off.',
    stalled: 'The site took too long to answer.',
    notFound: 'Nothing was found at this address.',
    forbidden: 'The site does not allow this download. It may need a sign-in.',
    hostBusy: 'The site is getting too many requests. Try again later.',
    hostError: 'The site answered with an error.',
    notStored: 'Rowlark could not store it.',
    removed: 'It was removed after {{recentlyDeletedDays, number}} days in which no object used it.',
    missing:
      'The server does not have it. It is sent if the device that added it still has it, once Rowlark is open there.',
    notPicked:
      'That file could not be added. Check that it is a {{kind}}, and that this device has room for it.',
  },
  formats: { picture: 'JPEG, PNG, GIF, WebP or AVIF', movie: 'MOV, MP4, 3GP or WebM' },
  denied: {
    library: {
      title: 'Rowlark cannot use your photos',
      message:
        'On this phone it needs access to photos and storage to add a picture. It uses only those that you take or choose.',
    },
    camera: {
      title: 'Rowlark cannot use the camera',
      message: 'It needs access so that you can take a picture for this object.',
    },
    openSettings: 'Open system settings',
  },
  cannotPlay: {
    title: 'This movie cannot be played',
    message: 'Check your connection. If that is fine, this device may not know its format.',
  },
  failedInClass: {
    picture_one: '{{count, number}} picture failed',
    picture_other: '{{count, number}} pictures failed',
    movie_one: '{{count, number}} movie failed',
    movie_other: '{{count, number}} movies failed',
    both: '{{count, number}} pictures and movies failed',
    open_one: 'See why',
    open_other: 'See the first',
  },
  uploads: {
    waiting_one: '{{count, number}} picture or movie to upload',
    waiting_other: '{{count, number}} pictures or movies to upload',
    refused_one: '{{count, number}} upload failed',
    refused_other: '{{count, number}} uploads failed',
    discard: {
      title: 'Discard the failed uploads?',
      message: 'Rowlark’s copies of these files are removed from this device. Their objects stay.',
      confirmLabel: 'Discard',
    },
  },
};
